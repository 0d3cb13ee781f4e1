import {
  generatedApi,
  type GetTraderApiArg,
  type ListTraderItemsApiResponse,
  type ListTraderRatingsApiResponse,
} from './generated';
import { definePagedQuery } from './pagination';

export const tradersApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getTrader: {
        providesTags: (_trader, _error, { userId }) => [{ type: 'Trader', id: userId }],
      },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      traderItems: definePagedQuery<ListTraderItemsApiResponse, GetTraderApiArg>(build, {
        query: ({ userId }) => ({ url: `/traders/${userId}/items` }),
        providesTags: ({ userId }) => [{ type: 'Trader', id: userId }],
      }),
      traderRatings: definePagedQuery<ListTraderRatingsApiResponse, GetTraderApiArg>(build, {
        query: ({ userId }) => ({ url: `/traders/${userId}/ratings` }),
        providesTags: ({ userId }) => ['Ratings', { type: 'Trader', id: userId }],
      }),
    }),
  });

export const { useGetTraderQuery, useTraderItemsInfiniteQuery, useTraderRatingsInfiniteQuery } =
  tradersApi;
