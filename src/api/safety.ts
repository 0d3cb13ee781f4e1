import {
  generatedApi,
  type ListBlockedUsersApiArg,
  type ListBlockedUsersApiResponse,
} from './generated';
import { definePagedQuery } from './pagination';
import type { TagType } from './tags';

/** Everything in which a block hides a user. Socket events update the matches. */
const BLOCK_DEPENDENT_TAGS: TagType[] = [
  'Blocks',
  'Feed',
  'Item',
  'SavedItems',
  'SavedSearches',
  'TradeRequests',
  'Trader',
  'Ratings',
];

const getBlockTags = (_result: unknown, error: unknown) => (error ? [] : BLOCK_DEPENDENT_TAGS);

const safetyApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      blockUser: { invalidatesTags: getBlockTags },
      unblockUser: { invalidatesTags: getBlockTags },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      blockedUsers: definePagedQuery<ListBlockedUsersApiResponse, ListBlockedUsersApiArg>(build, {
        query: (params) => ({ url: '/blocks', params }),
        providesTags: ['Blocks'],
      }),
    }),
  });

export const {
  useBlockUserMutation,
  useUnblockUserMutation,
  useBlockedUsersInfiniteQuery,
  useFileComplaintMutation,
} = safetyApi;
