import { createAction } from '@reduxjs/toolkit';

import { isApiError } from '@/api/errors';
import { generatedApi } from '@/api/generated';

import { connectivityChanged } from './networkSlice';
import type { AppThunk, StartListening } from './types';

/** No reducer stores the payload, because a token must not enter the persisted store. */
const logoutPostponed = createAction<{ refreshToken: string }>('auth/logoutPostponed');

/** Asks the server to end the session of `refreshToken`, which also deletes its device token. */
export function sendLogout(refreshToken: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { error } = await dispatch(
      generatedApi.endpoints.logOut.initiate(
        { refreshTokenBody: { refreshToken } },
        { track: false },
      ),
    );
    if (isApiError(error) && error.code === 'network_error') {
      dispatch(logoutPostponed({ refreshToken }));
    }
  };
}

/** Repeats an offline logout when the connection returns, if the app is still running. */
export function startLogoutRetries(startListening: StartListening): void {
  startListening({
    actionCreator: logoutPostponed,
    async effect({ payload }, listenerApi) {
      await listenerApi.condition((action) => connectivityChanged.match(action) && action.payload);
      await listenerApi.dispatch(sendLogout(payload.refreshToken));
    },
  });
}
