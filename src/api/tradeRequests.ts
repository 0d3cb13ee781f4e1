import type { TagDescription } from '@reduxjs/toolkit/query';

import { cacheResponse } from './cacheResponse';
import {
  generatedApi,
  type ListTradeRequestsApiArg,
  type ListTradeRequestsApiResponse,
  type TradeRequestResponse,
} from './generated';
import { cacheMatch } from './matches';
import { definePagedQuery } from './pagination';
import type { TagType } from './tags';

type Tags = TagDescription<TagType>[];

/** Lists the cache tags that a new or closed `request` makes stale. */
export function getRequestTags({ offeredItem, targetItem }: TradeRequestResponse): Tags {
  return [
    'TradeRequests',
    { type: 'Item', id: offeredItem.id },
    { type: 'Item', id: targetItem.id },
  ];
}

function getMutationTags(request: TradeRequestResponse | undefined): Tags {
  if (!request) {
    // A refusal means that the cached requests were outdated.
    return ['TradeRequests'];
  }
  // The cards of the Auctions tab show the offer count.
  return request.isAuctionOffer ? [...getRequestTags(request), 'Feed'] : getRequestTags(request);
}

const tradeRequestsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      listOfferOptions: { providesTags: ['TradeRequests', 'OwnItems'] },
      sendTradeRequest: { invalidatesTags: getMutationTags },
      declineTradeRequest: { invalidatesTags: getMutationTags },
      withdrawTradeRequest: { invalidatesTags: getMutationTags },
      acceptTradeRequest: {
        invalidatesTags: ['TradeRequests', 'Matches', 'OwnItems'],
        onQueryStarted: cacheResponse(cacheMatch),
      },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      tradeRequests: definePagedQuery<ListTradeRequestsApiResponse, ListTradeRequestsApiArg>(
        build,
        {
          query: (params) => ({ url: '/trade-requests', params }),
          providesTags: ['TradeRequests'],
        },
      ),
    }),
  });

export const {
  useListOfferOptionsQuery,
  useSendTradeRequestMutation,
  useAcceptTradeRequestMutation,
  useDeclineTradeRequestMutation,
  useWithdrawTradeRequestMutation,
  useTradeRequestsInfiniteQuery,
} = tradeRequestsApi;
