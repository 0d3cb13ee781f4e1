import { generatedApi, type ListOwnItemsApiArg, type ListOwnItemsApiResponse } from './generated';
import { definePagedQuery } from './pagination';

const ownItemsApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    ownItems: definePagedQuery<ListOwnItemsApiResponse, ListOwnItemsApiArg>(build, {
      query: (params) => ({ url: '/me/items', params }),
      providesTags: ['OwnItems'],
    }),
  }),
});

export const { useOwnItemsInfiniteQuery } = ownItemsApi;
