import { createMessage, createMessages } from '@test/chatFixtures';
import fc from 'fast-check';

import { getSyncedSequence, mergeMessages } from './messageHistory';

test('merging in any order, with repeats, gives each message once in ascending order', () => {
  const batches = fc.array(fc.uniqueArray(fc.integer({ min: 1, max: 30 })));
  fc.assert(
    fc.property(batches, (sequenceBatches) => {
      const merged = sequenceBatches
        .map((sequences) => sequences.map((sequence) => createMessage(sequence)))
        .reduce(mergeMessages, []);

      const expected = [...new Set(sequenceBatches.flat())].sort((a, b) => a - b);
      expect(merged.map(({ sequence }) => sequence)).toEqual(expected);
    }),
    { seed: 1 },
  );
});

test('merging only known messages returns the same array', () => {
  const knownMessages = createMessages(1, 3);
  expect(mergeMessages(knownMessages, createMessages(2, 3))).toBe(knownMessages);
});

test.each([
  [[], 0],
  [[4, 5, 6], 6],
  [[4, 5, 8, 9], 5],
])('the synced sequence of %j is %i', (sequences, expected) => {
  expect(getSyncedSequence(sequences.map((sequence) => createMessage(sequence)))).toBe(expected);
});
