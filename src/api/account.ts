import { generatedApi, type Me } from './generated';
import type { Services } from './services';

/** Replaces the cached `GET /me` result, on which the root navigator switches. */
export function cacheCurrentUser(user: Me) {
  return generatedApi.util.updateQueryData('getMe', undefined, () => user);
}

export const accountApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getMe: { providesTags: ['Me'] },
    updateMe: { invalidatesTags: (user) => (user ? ['Me', 'Feed', 'OwnItems'] : []) },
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

export const {
  useGetSignInMethodsQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useGetMeQuery,
  useUpdateMeMutation,
  useCompleteOnboardingMutation,
} = accountApi;
