import type { AppThunk } from '@/store/types';

import { cacheCurrentUser } from './account';
import { cacheResponse } from './cacheResponse';
import {
  generatedApi,
  type ListAuditEntriesApiResponse,
  type ListBadgeCandidatesApiResponse,
  type ListComplaintMessagesApiResponse,
  type ListOpenComplaintsApiResponse,
  type ListSuspendedUsersApiResponse,
} from './generated';
import { definePagedQuery } from './pagination';

const itemDecision = {
  invalidatesTags: (_item: unknown, _error: unknown, { itemId }: { itemId: string }) =>
    [
      'ReviewQueue',
      'Complaint',
      'AuditLog',
      'Feed',
      'Trader',
      { type: 'Item', id: itemId },
    ] as const,
};
const userDecision = {
  invalidatesTags: ['Complaints', 'Complaint', 'ModeratedUsers', 'Trader', 'AuditLog'] as const,
};
const categoryChange = { invalidatesTags: ['Categories', 'AuditLog'] as const };

export const moderationApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getModerationSummary: { providesTags: ['ReviewQueue', 'Complaints'] },
      listReviewItems: { providesTags: ['ReviewQueue'] },
      approveItem: itemDecision,
      rejectItem: itemDecision,
      getComplaintDetail: {
        providesTags: (_complaint, _error, { complaintId }) => [
          { type: 'Complaint', id: complaintId },
        ],
      },
      dismissComplaint: userDecision,
      warnUser: userDecision,
      // A suspension also withdraws the user's items.
      suspendUser: {
        invalidatesTags: [...userDecision.invalidatesTags, 'ReviewQueue', 'Feed', 'Item'],
      },
      liftSuspension: userDecision,
      grantBadge: userDecision,
      removeBadge: userDecision,
      removeRatingComment: { invalidatesTags: ['Ratings', 'Complaint', 'AuditLog'] },
      addCategory: categoryChange,
      updateCategory: categoryChange,
      reorderCategories: categoryChange,
      acknowledgeWarning: { onQueryStarted: cacheResponse(cacheCurrentUser) },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      openComplaints: definePagedQuery<ListOpenComplaintsApiResponse>(build, {
        query: () => ({ url: '/moderation/complaints' }),
        providesTags: ['Complaints'],
      }),
      badgeCandidates: definePagedQuery<ListBadgeCandidatesApiResponse>(build, {
        query: () => ({ url: '/moderation/badge-candidates' }),
        providesTags: ['ModeratedUsers'],
      }),
      suspendedUsers: definePagedQuery<ListSuspendedUsersApiResponse>(build, {
        query: () => ({ url: '/moderation/suspended-users' }),
        providesTags: ['ModeratedUsers'],
      }),
      auditEntries: definePagedQuery<ListAuditEntriesApiResponse>(build, {
        query: () => ({ url: '/moderation/audit-log' }),
        providesTags: ['AuditLog'],
      }),
      /** Takes a complaint id. Each page is older than the one before it. */
      reportedChat: build.infiniteQuery<ListComplaintMessagesApiResponse, string, string | null>({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (lastPage) => lastPage.nextCursor,
        },
        query: ({ queryArg, pageParam }) => ({
          url: `/moderation/complaints/${queryArg}/messages`,
          params: { beforeSequence: pageParam },
        }),
        // Other people's messages must not stay in the persisted cache after the review.
        keepUnusedDataFor: 0,
      }),
    }),
  });

/** Reloads the account and returns whether it is still suspended. No socket reports the lifting. */
export function recheckSuspension(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { socketConnection }) => {
    const options = { forceRefetch: true, subscribe: false };
    const { status } = await dispatch(
      generatedApi.endpoints.getMe.initiate(undefined, options),
    ).unwrap();
    if (status === 'active') {
      socketConnection.resume();
    }
    return status === 'suspended';
  };
}

export const {
  useAcknowledgeWarningMutation,
  useAddCategoryMutation,
  useApproveItemMutation,
  useAuditEntriesInfiniteQuery,
  useBadgeCandidatesInfiniteQuery,
  useDismissComplaintMutation,
  useGetComplaintDetailQuery,
  useGetModerationSummaryQuery,
  useGrantBadgeMutation,
  useLiftSuspensionMutation,
  useListReviewItemsQuery,
  useOpenComplaintsInfiniteQuery,
  useRejectItemMutation,
  useRemoveBadgeMutation,
  useRemoveRatingCommentMutation,
  useReorderCategoriesMutation,
  useReportedChatInfiniteQuery,
  useSuspendedUsersInfiniteQuery,
  useSuspendUserMutation,
  useUpdateCategoryMutation,
  useWarnUserMutation,
} = moderationApi;
