import type { Language } from '@/i18n';

import { formatNumber, getBandLimits } from './money';

export const MAX_PRICE = 10_000_000;

type PriceError = 'empty' | 'malformed' | 'fractional' | 'too_low' | 'too_high';
type ParsedPrice = { price: number; error: null } | { price: null; error: PriceError };

const CURRENCY_PATTERN = /^(?:₺|TL)\s*|\s*(?:₺|TL)$/gi;
// Either language's separators: plain or grouped digits, then decimals after a different mark.
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d{0,2}))?$/;
const PLAIN_PATTERN = /^(\d+)(?:[.,](\d{0,2}))?$/;
// Longer input would lose digits as a number.
const DIGITS_PATTERN = /^[1-9]\d{0,14}$/;

function removeSeparators(text: string): string {
  return text.replace(/\D/g, '');
}

function splitAmount(text: string): { lira?: string; decimals?: string } {
  const grouped = GROUPED_PATTERN.exec(text);
  if (grouped) {
    return { lira: grouped[1], decimals: grouped[3] };
  }
  const plain = PLAIN_PATTERN.exec(text);
  return { lira: plain?.[1], decimals: plain?.[2] };
}

/** Parses whole lira as people type or paste them, such as `1.200`, `1 200 TL` or `₺1.200,00`. */
export function parsePrice(text: string): ParsedPrice {
  const amount = text.trim().replace(CURRENCY_PATTERN, '');
  if (amount === '') {
    return { price: null, error: 'empty' };
  }
  const { lira, decimals } = splitAmount(amount);
  if (lira === undefined) {
    return { price: null, error: 'malformed' };
  }
  if (Number(decimals) > 0) {
    return { price: null, error: 'fractional' };
  }
  const price = Number(removeSeparators(lira));
  if (price < 1) {
    return { price: null, error: 'too_low' };
  }
  return price > MAX_PRICE ? { price: null, error: 'too_high' } : { price, error: null };
}

function groupDigits(digits: string, language: Language): string {
  return DIGITS_PATTERN.test(digits) ? formatNumber(Number(digits), language) : digits;
}

/** Returns the character whose removal turns `longerText` into `shorterText`, if there is one. */
function findExtraCharacter(longerText: string, shorterText: string): string | undefined {
  return Array.from(longerText).find(
    (_character, index) => longerText.slice(0, index) + longerText.slice(index + 1) === shorterText,
  );
}

/**
 * Groups the digits of the price field after an edit from `previousText` to `text`. Only the
 * field's own separators move: one that the user typed or pasted stays, so `12,5` is never 125.
 */
export function formatPriceInput(previousText: string, text: string, language: Language): string {
  const wasGrouped = previousText === groupDigits(removeSeparators(previousText), language);
  const changedCharacter =
    findExtraCharacter(text, previousText) ?? findExtraCharacter(previousText, text);
  const isDigitEdit = wasGrouped && /\d/.test(changedCharacter ?? '');
  return groupDigits(isDigitEdit ? removeSeparators(text) : text, language);
}

export function isOutsideBand(price: number | null, band: number): boolean {
  const { minimum, maximum } = getBandLimits(band);
  return price !== null && (price < minimum || price > (maximum ?? MAX_PRICE));
}
