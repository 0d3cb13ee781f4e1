import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Coordinates } from '@/adapters/types';

export interface MeetingDraft {
  placeName: string;
  pin: Coordinates | null;
  /** Milliseconds since the epoch. */
  startsAt: number;
}

interface MeetingsState {
  draftByMatchId: Partial<Record<string, MeetingDraft>>;
  checklistByMatchId: Partial<Record<string, Partial<Record<string, boolean>>>>;
  /** The ids of the reminders that this phone has scheduled. */
  reminderIds: string[];
}

const initialState: MeetingsState = { draftByMatchId: {}, checklistByMatchId: {}, reminderIds: [] };

export const meetingsSlice = createSlice({
  name: 'meetings',
  initialState,
  reducers: {
    meetingDraftChanged(state, action: PayloadAction<{ matchId: string; draft: MeetingDraft }>) {
      state.draftByMatchId[action.payload.matchId] = action.payload.draft;
    },
    meetingDraftSent(state, action: PayloadAction<{ matchId: string }>) {
      delete state.draftByMatchId[action.payload.matchId];
    },
    checklistEntryChanged(
      state,
      action: PayloadAction<{ matchId: string; entry: string; checked: boolean }>,
    ) {
      const { matchId, entry, checked } = action.payload;
      state.checklistByMatchId[matchId] = {
        ...state.checklistByMatchId[matchId],
        [entry]: checked,
      };
    },
    remindersScheduled(state, action: PayloadAction<string[]>) {
      state.reminderIds = action.payload;
    },
  },
});

export const { meetingDraftChanged, meetingDraftSent, checklistEntryChanged, remindersScheduled } =
  meetingsSlice.actions;
