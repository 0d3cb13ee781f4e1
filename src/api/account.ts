import {
  generatedApi,
  type ListTradeHistoryApiArg,
  type ListTradeHistoryApiResponse,
  type Me,
} from './generated';
import { definePagedQuery } from './pagination';
import type { Services } from './services';

/** Replaces the cached `GET /me` result, on which the root navigator switches. */
export function cacheCurrentUser(user: Me) {
  return generatedApi.util.updateQueryData('getMe', undefined, () => user);
}

export const accountApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getMe: { providesTags: ['Me'] },
    updateMe: {
      // Items take their location from their owner, and show the owner's name.
      invalidatesTags: (user, _error, { profileUpdate }) =>
        user && (profileUpdate.cityCode ?? profileUpdate.displayName)
          ? ['Feed', 'OwnItems', 'Item', 'Trader']
          : [],
      async onQueryStarted(_arg, { dispatch, queryFulfilled }) {
        const response = await queryFulfilled.catch(() => null);
        if (response) {
          dispatch(cacheCurrentUser(response.data));
        }
      },
    },
    completeOnboarding: {
      async onQueryStarted(_arg, { dispatch, extra, queryFulfilled }) {
        // The caller handles a failure, through the mutation's result.
        const response = await queryFulfilled.catch(() => null);
        if (response) {
          // The server refuses the socket of a user who is not onboarded.
          (extra as Services).socketConnection.open();
          dispatch(cacheCurrentUser(response.data));
        }
      },
    },
  },
});

export const { useTradeHistoryInfiniteQuery } = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    tradeHistory: definePagedQuery<ListTradeHistoryApiResponse, ListTradeHistoryApiArg>(build, {
      query: (params) => ({ url: '/me/trades', params }),
      providesTags: ['Matches'],
    }),
  }),
});

export const {
  useGetSignInMethodsQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useGetMeQuery,
  useUpdateMeMutation,
  useCompleteOnboardingMutation,
  useDeleteMeMutation,
  useExportMyDataMutation,
  useGetSupportContactQuery,
} = accountApi;
