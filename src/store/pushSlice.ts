import { createSlice } from '@reduxjs/toolkit';

import { generatedApi } from '@/api/generated';

import type { AppThunk } from './types';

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

/** Sends the device token to the server, if permission is granted and the platform issues one. */
export function registerPushToken(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters: { notifications } }) => {
    if ((await notifications.getPermission()) !== 'granted') {
      return;
    }
    const deviceRegistration = await notifications.getPushToken();
    if (deviceRegistration) {
      await dispatch(
        generatedApi.endpoints.registerDevice.initiate({ deviceRegistration }, { track: false }),
      );
    }
  };
}

/** Shows the system's permission prompt, then registers the device. */
export function enablePush(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters }) => {
    dispatch(pushPromptAnswered());
    await adapters.notifications.requestPermission();
    await dispatch(registerPushToken());
  };
}

/** Runs `enablePush` unless the user has already answered a prompt. */
export function enablePushOnce(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (!getState().push.isPromptAnswered) {
      await dispatch(enablePush());
    }
  };
}
