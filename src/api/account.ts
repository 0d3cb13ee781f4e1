import type { AppThunk } from '@/store/types';

import { cacheResponse } from './cacheResponse';
import {
  generatedApi,
  type ListTradeHistoryApiArg,
  type ListTradeHistoryApiResponse,
  type Me,
} from './generated';
import { definePagedQuery } from './pagination';

/** Replaces the cached `GET /me` result, on which the root navigator switches. */
export function cacheCurrentUser(user: Me) {
  return generatedApi.util.updateQueryData('getMe', undefined, () => user);
}

function finishOnboarding(user: Me): AppThunk {
  return (dispatch, _getState, { socketConnection }) => {
    // The server refuses the socket of a user who is not onboarded.
    socketConnection.open();
    dispatch(cacheCurrentUser(user));
  };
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
      onQueryStarted: cacheResponse(cacheCurrentUser),
    },
    completeOnboarding: { onQueryStarted: cacheResponse(finishOnboarding) },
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
