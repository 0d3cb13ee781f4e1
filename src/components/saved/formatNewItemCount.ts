import type { TFunction } from 'i18next';

/** The server stops counting at 100. */
const MAX_EXACT_COUNT = 99;

export function formatNewItemCount(count: number, t: TFunction): string {
  const amount = count > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : String(count);
  return t('saved.searches.newCount', { amount });
}
