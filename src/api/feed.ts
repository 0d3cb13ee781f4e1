import { generatedApi, type ListItemsApiArg, type ListItemsApiResponse } from './generated';
import { definePagedQuery } from './pagination';

// Each typed search is a cache entry. Keeping them all would crowd chats out of the offline cache.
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

export const { useFeedInfiniteQuery } = feedApi;
