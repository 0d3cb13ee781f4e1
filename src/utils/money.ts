import { BAND_MINIMUMS } from '@/constants/bands';
import { i18n, type Language } from '@/i18n';

export function formatNumber(value: number, language: Language): string {
  return value.toLocaleString(language);
}

/** Formats whole lira, with a non-breaking space before the unit. */
export function formatMoney(amount: number, language: Language): string {
  return `${formatNumber(amount, language)}\u00A0TL`;
}

export function formatRating(rating: number, language: Language): string {
  return rating.toLocaleString(language, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
}

/** Returns the inclusive limits of `band` in TL. `maximum` is null for the highest band. */
export function getBandLimits(band: number): { minimum: number; maximum: number | null } {
  const minimum = BAND_MINIMUMS[band];
  if (minimum === undefined) {
    throw new RangeError(`band must be an integer from 0 to 5, got ${band}`);
  }
  const nextMinimum = BAND_MINIMUMS[band + 1];
  return { minimum, maximum: nextMinimum === undefined ? null : nextMinimum - 1 };
}

export function formatBand(band: number, language: Language, { withUnit = true } = {}): string {
  const { minimum, maximum } = getBandLimits(band);
  const formatAmount = withUnit ? formatMoney : formatNumber;
  const t = i18n.getFixedT(language);
  if (maximum === null) {
    return t('common.band.over', { amount: formatAmount(minimum - 1, language) });
  }
  if (band === 0) {
    return t('common.band.under', { amount: formatAmount(maximum + 1, language) });
  }
  return `${formatNumber(minimum, language)}–${formatAmount(maximum, language)}`;
}

/** A positive `difference` means that the viewer receives cash. */
export function formatPriceDifference(difference: number, language: Language): string {
  const t = i18n.getFixedT(language);
  if (difference === 0) {
    return t('common.difference.even');
  }
  const amount = formatMoney(Math.abs(difference), language);
  return t(difference > 0 ? 'common.difference.receive' : 'common.difference.pay', { amount });
}
