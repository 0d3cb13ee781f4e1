import { generatedApi, type ListItemsApiArg, type ListItemsApiResponse } from './generated';
import { definePagedQuery } from './pagination';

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
    }),
  }),
});

export const { useFeedInfiniteQuery } = feedApi;
