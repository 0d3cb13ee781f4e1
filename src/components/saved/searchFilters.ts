import type { SearchFilters } from '@/api/feed';
import { normalizeSearchText } from '@/utils/text';

/** Drops other properties, and turns each absent or blank filter into null. */
export function pickSearchFilters(filters: SearchFilters): Required<SearchFilters> {
  const query = filters.query?.trim().replace(/\s+/g, ' ') ?? '';
  return {
    query: query === '' ? null : query,
    categoryId: filters.categoryId ?? null,
    cityCode: filters.cityCode ?? null,
    district: filters.district ?? null,
    band: filters.band ?? null,
    condition: filters.condition ?? null,
  };
}

/** A city alone is Home's default view and not a search. */
export function isSavableSearch(filters: SearchFilters): boolean {
  const otherFilters = pickSearchFilters({ ...filters, cityCode: null });
  return Object.values(otherFilters).some((value) => value !== null);
}

/** Returns a key that is equal for filters that differ only in case, punctuation or word order. */
export function buildSearchKey(filters: SearchFilters): string {
  const text = normalizeSearchText(filters.query ?? '').replace(/['`‘’ʼ]/g, '');
  const words = [...new Set(text.match(/[\p{L}\p{N}]+/gu))].sort();
  return JSON.stringify(pickSearchFilters({ ...filters, query: words.join(' ') }));
}
