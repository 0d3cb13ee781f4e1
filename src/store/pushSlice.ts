import { createSlice } from '@reduxjs/toolkit';

export const pushSlice = createSlice({
  name: 'push',
  initialState: { isPromptAnswered: false },
  reducers: {
    pushPromptAnswered(state) {
      state.isPromptAnswered = true;
    },
  },
});

export const { pushPromptAnswered } = pushSlice.actions;
