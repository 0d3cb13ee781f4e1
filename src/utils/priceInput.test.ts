import fc from 'fast-check';

import { LANGUAGES, type Language } from '@/i18n';

import { formatMoney, formatNumber } from './money';
import { formatPriceInput, isOutsideBand, MAX_PRICE, parsePrice } from './priceInput';

const SEEDED = { seed: 1 };
const prices = fc.integer({ min: 1, max: MAX_PRICE });
const languages = fc.constantFrom(...LANGUAGES);

function typeText(text: string, language: Language): string {
  return Array.from(text).reduce(
    (fieldText, character) => formatPriceInput(fieldText, fieldText + character, language),
    '',
  );
}

describe('parsePrice', () => {
  test.each(['1200', '1.200', '1,200', '1 200 TL', '₺1.200,00', '1,200.00', ' 1200tl ', '1200,0'])(
    'reads %j as 1200',
    (text) => expect(parsePrice(text)).toEqual({ price: 1200, error: null }),
  );

  test.each([
    ['12,5', 'fractional'],
    ['1.200,50', 'fractional'],
    ['0', 'too_low'],
    ['10.000.001', 'too_high'],
    ['9'.repeat(30), 'too_high'],
    ['', 'empty'],
    ['TL', 'empty'],
    ['-5', 'malformed'],
    ['1e3', 'malformed'],
    ['0,500', 'malformed'],
    ['1.200.00', 'malformed'],
    ['12 5', 'malformed'],
    ['bin lira', 'malformed'],
  ])('refuses %j as %s', (text, error) => {
    expect(parsePrice(text)).toEqual({ price: null, error });
  });

  test('reads back every formatted price', () => {
    fc.assert(
      fc.property(prices, languages, (price, language) => {
        expect(parsePrice(formatMoney(price, language)).price).toBe(price);
      }),
      SEEDED,
    );
  });

  test('returns an error or a whole price in range for any text', () => {
    const texts = fc.string({ unit: fc.constantFrom(...'0123456789., TL₺-') });
    fc.assert(
      fc.property(texts, (text) => {
        const { price, error } = parsePrice(text);
        return price === null
          ? error !== null
          : Number.isInteger(price) && price >= 1 && price <= MAX_PRICE;
      }),
      SEEDED,
    );
  });
});

describe('formatPriceInput', () => {
  test('groups digits as they are typed', () => {
    fc.assert(
      fc.property(prices, languages, (price, language) => {
        expect(typeText(String(price), language)).toBe(formatNumber(price, language));
      }),
      SEEDED,
    );
  });

  test('keeps the value of a price typed with the separators of either language', () => {
    fc.assert(
      fc.property(prices, languages, languages, (price, typedLanguage, language) => {
        expect(parsePrice(typeText(formatNumber(price, typedLanguage), language)).price).toBe(
          price,
        );
      }),
      SEEDED,
    );
  });

  test('never turns typed kuruş into lira', () => {
    const separators = fc.constantFrom('.', ',');
    const decimals = fc.integer({ min: 1, max: 99 });
    fc.assert(
      fc.property(prices, separators, decimals, languages, (lira, separator, kurus, language) => {
        expect(parsePrice(typeText(`${lira}${separator}${kurus}`, language)).price).toBeNull();
      }),
      SEEDED,
    );
  });

  test('regroups after a digit is deleted', () => {
    expect(formatPriceInput('12,000', '12,00', 'en')).toBe('1,200');
  });

  test('keeps text that is pasted over a price', () => {
    expect(formatPriceInput('12,000', '12,5', 'en')).toBe('12,5');
  });
});

test.each([
  [4_999, 2, true],
  [5_000, 2, false],
  [9_999, 2, false],
  [10_000, 2, true],
  [MAX_PRICE, 5, false],
  [null, 2, false],
])('isOutsideBand(%s, %s) is %s', (price, band, expected) => {
  expect(isOutsideBand(price, band)).toBe(expected);
});
