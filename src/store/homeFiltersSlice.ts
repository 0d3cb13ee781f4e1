import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SearchFilters } from '@/api/feed';

/** `compatible`: the bands of the user's items. `offerable`: what one own item can be offered for. */
export type FeedScope = { kind: 'compatible' | 'all' } | { kind: 'offerable'; itemId: string };

export interface HomeFilters extends SearchFilters {
  /** `undefined` follows the user's own city. `null` is all of Turkey. */
  cityCode?: number | null;
  mutualFit?: boolean;
  /** Set once the user picks a chip. */
  scope?: FeedScope;
}

const initialState: HomeFilters = {};

export const homeFiltersSlice = createSlice({
  name: 'homeFilters',
  initialState,
  reducers: {
    homeFiltersChanged: (state, { payload }: PayloadAction<HomeFilters>) => ({
      ...state,
      ...payload,
    }),
    /** Keeps the city, which the header shows. */
    homeFiltersCleared: ({ cityCode }) => ({ cityCode }),
    searchOpened: (_state, { payload }: PayloadAction<SearchFilters>) => {
      const { query, categoryId, cityCode = null, district, band, condition } = payload;
      return { query, categoryId, cityCode, district, band, condition, scope: { kind: 'all' } };
    },
  },
});

export const { homeFiltersChanged, homeFiltersCleared, searchOpened } = homeFiltersSlice.actions;
