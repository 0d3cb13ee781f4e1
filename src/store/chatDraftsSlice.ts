import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The unsent text of each chat, by match id. */
export const chatDraftsSlice = createSlice({
  name: 'chatDrafts',
  initialState: (): Record<string, string> => ({}),
  reducers: {
    chatDraftChanged(drafts, { payload }: PayloadAction<{ matchId: string; text: string }>) {
      if (payload.text === '') {
        delete drafts[payload.matchId];
      } else {
        drafts[payload.matchId] = payload.text;
      }
    },
  },
});

export const { chatDraftChanged } = chatDraftsSlice.actions;
