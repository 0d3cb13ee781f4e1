import fc from 'fast-check';

import { getLatestStart, isPlaceNameValid } from './proposalSchema';

const NOW = Date.parse('2027-03-01T23:30:00+03:00');
const DAY_MS = 24 * 60 * 60 * 1000;

describe('isPlaceNameValid', () => {
  it.each([
    ['AVM', true],
    ['  a  ', false],
    [`${'a'.repeat(79)}🚲`, true],
    [`${'a'.repeat(80)}🚲`, false],
  ])('returns for "%s": %s', (placeName, expected) => {
    expect(isPlaceNameValid(placeName)).toBe(expected);
  });
});

describe('getLatestStart', () => {
  it('lies between 89 and 90 days ahead at any time of day', () => {
    fc.assert(
      fc.property(fc.integer({ min: NOW, max: NOW + 400 * DAY_MS }), (now) => {
        const leadTimeMs = getLatestStart(now).getTime() - now;
        return leadTimeMs >= 89 * DAY_MS && leadTimeMs <= 90 * DAY_MS;
      }),
      { seed: 1 },
    );
  });
});
