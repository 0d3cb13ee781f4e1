import {
  generatedApi,
  type ListAuctionOffersApiResponse,
  type ListOwnAuctionsApiResponse,
} from './generated';
import { definePagedQuery } from './pagination';

const AUCTION_TAGS = ['OwnItems', 'TradeRequests'] as const;

const ownAuctionsApi = generatedApi
  .enhanceEndpoints({ endpoints: { getOwnAuction: { providesTags: AUCTION_TAGS } } })
  .injectEndpoints({
    endpoints: (build) => ({
      ownAuctions: definePagedQuery<ListOwnAuctionsApiResponse>(build, {
        query: () => ({ url: '/me/auctions' }),
        providesTags: AUCTION_TAGS,
      }),
      auctionOffers: definePagedQuery<ListAuctionOffersApiResponse, { itemId: string }>(build, {
        query: ({ itemId }) => ({ url: `/me/auctions/${itemId}/offers` }),
        providesTags: AUCTION_TAGS,
      }),
    }),
  });

export const { useGetOwnAuctionQuery, useOwnAuctionsInfiniteQuery, useAuctionOffersInfiniteQuery } =
  ownAuctionsApi;
