import type { FeedArguments } from '@/api/feed';
import type { ItemCondition } from '@/api/generated';
import type { FeedScope } from '@/store/homeFiltersSlice';

/** The filters that `FilterSheet` edits. */
export interface SheetFilters {
  cityCode: number | null;
  district: string | null;
  band: number | null;
  condition: ItemCondition | null;
  mutualFit: boolean;
}

export interface ListFilters extends SheetFilters {
  query: string;
  categoryId: string | null;
}

export const NO_SHEET_FILTERS: SheetFilters = {
  cityCode: null,
  district: null,
  band: null,
  condition: null,
  mutualFit: false,
};

export const NO_LIST_FILTERS: ListFilters = { ...NO_SHEET_FILTERS, query: '', categoryId: null };

const SHEET_FILTER_NAMES = ['cityCode', 'district', 'band', 'condition', 'mutualFit'] as const;

export function countSheetFilters(filters: SheetFilters, defaults: SheetFilters): number {
  return SHEET_FILTER_NAMES.filter((name) => filters[name] !== defaults[name]).length;
}

export function hasAnyFilter(filters: ListFilters, defaults: SheetFilters): boolean {
  return (
    filters.query !== '' || filters.categoryId !== null || countSheetFilters(filters, defaults) > 0
  );
}

/** Omits every unset filter, so that equal requests share one cache entry. */
export function buildFeedArguments(filters: ListFilters, scope: FeedScope): FeedArguments {
  return {
    query: filters.query || undefined,
    categoryId: filters.categoryId ?? undefined,
    cityCode: filters.cityCode ?? undefined,
    district: filters.district ?? undefined,
    band: filters.band ?? undefined,
    condition: filters.condition ?? undefined,
    mutualFit: filters.mutualFit || undefined,
    bandScope: scope.kind === 'all' ? 'all' : undefined,
    offeredItemId: scope.kind === 'offerable' ? scope.itemId : undefined,
  };
}

/** Returns the chip that the user picked, unless its item is no longer among `activeItemIds`. */
export function resolveScope(
  pickedScope: FeedScope | undefined,
  { query, band }: Pick<ListFilters, 'query' | 'band'>,
  activeItemIds: string[],
): FeedScope {
  const isStale = pickedScope?.kind === 'offerable' && !activeItemIds.includes(pickedScope.itemId);
  if (pickedScope && !isStale) {
    return pickedScope;
  }
  // A search, or a chosen band, reaches beyond the bands of the user's own items.
  return { kind: query !== '' || band !== null ? 'all' : 'compatible' };
}
