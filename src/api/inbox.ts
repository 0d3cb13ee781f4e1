import { generatedApi, type ListChatsApiResponse } from './generated';
import { definePagedQuery } from './pagination';

export const inboxApi = generatedApi
  .enhanceEndpoints({
    endpoints: { getInbox: { providesTags: ['TradeRequests', 'Matches', 'OwnItems'] } },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      chats: definePagedQuery<ListChatsApiResponse>(build, {
        query: () => ({ url: '/chats' }),
        providesTags: ['Matches'],
      }),
    }),
  });

export const { useGetInboxQuery, useChatsInfiniteQuery } = inboxApi;
