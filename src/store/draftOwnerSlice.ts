import { createSlice } from '@reduxjs/toolkit';

import { generatedApi } from '@/api/generated';

/** The user whose drafts and queued messages this phone holds. */
export const draftOwnerSlice = createSlice({
  name: 'draftOwner',
  initialState: (): { userId: string | null } => ({ userId: null }),
  reducers: {},
  extraReducers(builder) {
    builder.addMatcher(generatedApi.endpoints.getMe.matchFulfilled, (state, { payload: user }) => {
      state.userId = user.id;
    });
  },
});
