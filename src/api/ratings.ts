import type { TagDescription } from '@reduxjs/toolkit/query';

import { generatedApi } from './generated';
import type { TagType } from './tags';

/** Returns the tags of what a new rating of the match can change. */
export function getRatingTags(matchId: string): TagDescription<TagType>[] {
  return [{ type: 'Ratings', id: matchId }, 'Trader', 'Me'];
}

const ratingsApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getMatchRatings: {
      providesTags: (_ratings, _error, { matchId }) => [{ type: 'Ratings', id: matchId }],
    },
    rateTrade: {
      // A conflict means that the trade was rated on another device.
      invalidatesTags: (ratings, error, { matchId }) =>
        ratings || error?.status === 409 ? getRatingTags(matchId) : [],
    },
  },
});

export const { useGetMatchRatingsQuery, useRateTradeMutation } = ratingsApi;
