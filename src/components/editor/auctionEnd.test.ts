import fc from 'fast-check';

import { getDayOffset } from '@/utils/dates';

import { computeAuctionEnd } from './auctionEnd';

const DAY_MS = 24 * 60 * 60 * 1000;
const timestamps = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2030, 0) });
const durations = fc.integer({ min: DAY_MS, max: 14 * DAY_MS });

test('an auction ends on the chosen day', () => {
  fc.assert(
    fc.property(timestamps, durations, (now, duration) => {
      const endsAt = computeAuctionEnd(now + duration, now);

      expect(getDayOffset(endsAt, now + duration)).toBe(0);
    }),
    { seed: 1 },
  );
});

test('an auction runs for a whole number of days', () => {
  fc.assert(
    fc.property(timestamps, durations, (now, duration) => {
      const endsAt = computeAuctionEnd(now + duration, now);

      expect((Date.parse(endsAt) - now) % DAY_MS).toBe(0);
    }),
    { seed: 1 },
  );
});
