import { current } from '@reduxjs/toolkit';
import { copyWithStructuralSharing, type TagDescription } from '@reduxjs/toolkit/query';

import { cacheResponse } from './cacheResponse';
import type { ApiError } from './errors';
import { generatedApi, type GetMatchApiArg, type MatchResponse } from './generated';
import type { TagType } from './tags';

/** Stores `match` as the result of `GET /matches/{id}`, unless the cached copy is newer. */
export function cacheMatch(match: MatchResponse) {
  return generatedApi.util.upsertQueryEntries([
    { endpointName: 'getMatch', arg: { matchId: match.id }, value: match },
  ]);
}

/** Returns the cache behaviour of a mutation that responds with the match. */
function defineMatchMutation(changedTags: TagType[] = []) {
  return {
    onQueryStarted: cacheResponse(cacheMatch),
    invalidatesTags(
      match: MatchResponse | undefined,
      error: ApiError | undefined,
      { matchId }: GetMatchApiArg,
    ): TagDescription<TagType>[] {
      // A conflict means that the cached match is outdated.
      if (error?.status === 409) {
        return [{ type: 'Match', id: matchId }];
      }
      return match ? ['Matches', ...changedTags] : [];
    },
  };
}

export const matchesApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getMatch: {
      providesTags: (_match, _error, { matchId }) => [{ type: 'Match', id: matchId }],
      // An app that stays in memory for days must still open a meeting offline.
      keepUnusedDataFor: Infinity,
      // A response and a socket event can arrive in either order.
      merge: (cachedMatch, match) =>
        match.revision < cachedMatch.revision
          ? cachedMatch
          : copyWithStructuralSharing(current(cachedMatch), match),
    },
    setPrice: defineMatchMutation(),
    agreeToPrices: defineMatchMutation(),
    undoAgreement: defineMatchMutation(),
    markCompleted: defineMatchMutation(['Me', 'OwnItems']),
    cancelTrade: defineMatchMutation(['OwnItems', 'Feed']),
  },
});

/** A `resync` keeps unused chat data for offline use, so each subscriber refetches it instead. */
export const CHAT_QUERY_OPTIONS = { refetchOnMountOrArgChange: true, refetchOnReconnect: true };

export function useGetMatchQuery(arg: GetMatchApiArg) {
  return matchesApi.useGetMatchQuery(arg, CHAT_QUERY_OPTIONS);
}

export const {
  useSetPriceMutation,
  useAgreeToPricesMutation,
  useUndoAgreementMutation,
  useMarkCompletedMutation,
  useCancelTradeMutation,
} = matchesApi;
