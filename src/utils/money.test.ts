import fc from 'fast-check';

import {
  formatBand,
  formatMoney,
  formatPriceDifference,
  formatRating,
  getBandLimits,
} from './money';

test.each([
  ['tr', '1.200\u00A0TL'],
  ['en', '1,200\u00A0TL'],
] as const)('formatMoney groups digits in %s', (language, expected) => {
  expect(formatMoney(1200, language)).toBe(expected);
});

test('formatMoney keeps every digit of a valid price', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 10_000_000 }), (price) => {
      expect(formatMoney(price, 'tr').replace(/\D/g, '')).toBe(String(price));
    }),
    { seed: 1 },
  );
});

test.each([
  [0, 'Under 1,000\u00A0TL'],
  [1, '1,000–4,999\u00A0TL'],
  [4, '25,000–50,000\u00A0TL'],
  [5, 'Over 50,000\u00A0TL'],
])('band %i is formatted as %s', (band, expected) => {
  expect(formatBand(band, 'en')).toBe(expected);
});

test('formatBand omits the unit on request', () => {
  expect(formatBand(0, 'tr', { withUnit: false })).toBe('1.000 altı');
});

test('getBandLimits rejects an unknown band', () => {
  expect(() => getBandLimits(6)).toThrow(RangeError);
});

test.each([
  [800, 'You receive 800\u00A0TL'],
  [-800, 'You pay 800\u00A0TL'],
  [0, 'Even trade'],
])('a difference of %i is formatted as %s', (difference, expected) => {
  expect(formatPriceDifference(difference, 'en')).toBe(expected);
});

test('formatRating uses the Turkish decimal comma', () => {
  expect(formatRating(5, 'tr')).toBe('5,0');
});
