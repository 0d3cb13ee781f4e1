import { generatedApi } from '@/api/generated';

import { pushPromptAnswered } from './pushSlice';
import type { AppThunk } from './types';

/** Sends the device token to the server, if permission is granted and the platform issues one. */
export function registerPushToken(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters: { notifications, reportError } }) => {
    if ((await notifications.getPermission().catch(reportError)) !== 'granted') {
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
  return async (dispatch, _getState, { adapters: { notifications, reportError } }) => {
    dispatch(pushPromptAnswered());
    await notifications.requestPermission().catch(reportError);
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
