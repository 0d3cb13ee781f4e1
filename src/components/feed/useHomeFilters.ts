import { useCurrentUser } from '@/hooks/useCurrentUser';
import { type HomeFilters, homeFiltersChanged, homeFiltersCleared } from '@/store/homeFiltersSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

import {
  countSheetFilters,
  hasAnyFilter,
  type ListFilters,
  NO_LIST_FILTERS,
  NO_SHEET_FILTERS,
  resolveScope,
} from './listFilters';

/** Completes Home's stored filters with their defaults. */
export function useHomeFilters(activeItemIds: string[]) {
  const dispatch = useAppDispatch();
  const stored = useAppSelector((state) => state.homeFilters);
  const ownCityCode = useCurrentUser()?.cityCode ?? null;

  const filters: ListFilters = {
    query: stored.query ?? '',
    categoryId: stored.categoryId ?? null,
    cityCode: stored.cityCode === undefined ? ownCityCode : stored.cityCode,
    district: stored.district ?? null,
    band: stored.band ?? null,
    condition: stored.condition ?? null,
    mutualFit: stored.mutualFit ?? false,
  };
  // The header always shows the city, so it does not count as a filter.
  const sheetDefaults = { ...NO_SHEET_FILTERS, cityCode: filters.cityCode };

  return {
    filters,
    filterCount: countSheetFilters(filters, sheetDefaults),
    sheetDefaults,
    launchFilters: { ...NO_LIST_FILTERS, cityCode: ownCityCode },
    isNarrowed: hasAnyFilter(filters, sheetDefaults),
    scope: resolveScope(stored.scope, filters, activeItemIds),
    changeFilters: (changes: HomeFilters) => {
      dispatch(homeFiltersChanged(changes));
    },
    clearFilters: () => {
      dispatch(homeFiltersCleared());
    },
  };
}

export type HomeFilterState = ReturnType<typeof useHomeFilters>;
