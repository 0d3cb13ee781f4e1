import type { AppThunk } from '@/store/types';

import { generatedApi, type ListItemsApiArg, type ListItemsApiResponse } from './generated';
import { definePagedQuery } from './pagination';

// Each typed search is a cache entry. Keeping them all would fill the offline cache.
const KEEP_UNUSED_RESULTS_SECONDS = 15 * 60;

export type FeedArguments = Omit<ListItemsApiArg, 'cursor' | 'limit'>;

/** The filters whose result does not depend on the viewer. An absent or null one is not applied. */
export type SearchFilters = Pick<
  FeedArguments,
  'query' | 'categoryId' | 'cityCode' | 'district' | 'band' | 'condition'
>;

export const feedApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    feed: definePagedQuery<ListItemsApiResponse, FeedArguments>(build, {
      query: (params) => ({ url: '/items', params }),
      providesTags: ['Feed'],
      keepUnusedDataFor: KEEP_UNUSED_RESULTS_SECONDS,
    }),
  }),
});

/** Removes an item's card from every cached feed, which keeps its order and scroll position. */
export function removeFeedCard(itemId: string): AppThunk {
  return (dispatch, getState) => {
    for (const arg of feedApi.util.selectCachedArgsForQuery(getState(), 'feed')) {
      dispatch(
        feedApi.util.updateQueryData('feed', arg, ({ pages }) => {
          for (const { results } of pages) {
            const index = results.findIndex(({ id }) => id === itemId);
            if (index !== -1) {
              results.splice(index, 1);
            }
          }
        }),
      );
    }
  };
}

export const { useFeedInfiniteQuery } = feedApi;
