import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MatchResponse } from '@/api/generated';

const MAX_CELEBRATED_MATCH_COUNT = 50;

interface NewMatch {
  matchId: string;
  itemTitles: string[];
}

interface CelebrationState {
  visibleMatch: NewMatch | null;
  celebratedMatchIds: string[];
}

const initialState: CelebrationState = { visibleMatch: null, celebratedMatchIds: [] };

/** A match is reported by the accept response, the socket and the chat list, and celebrated once. */
export const celebrationSlice = createSlice({
  name: 'celebration',
  initialState,
  reducers: {
    matchReported(state, { payload }: PayloadAction<NewMatch>) {
      if (!state.celebratedMatchIds.includes(payload.matchId)) {
        state.visibleMatch = payload;
        state.celebratedMatchIds.unshift(payload.matchId);
        state.celebratedMatchIds.splice(MAX_CELEBRATED_MATCH_COUNT);
      }
    },
    celebrationEnded(state) {
      state.visibleMatch = null;
    },
  },
});

export const { matchReported, celebrationEnded } = celebrationSlice.actions;

export function reportMatch({ id, own, partner }: MatchResponse) {
  return matchReported({ matchId: id, itemTitles: [own.item.title, partner.item.title] });
}
