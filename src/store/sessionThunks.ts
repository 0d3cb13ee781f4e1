import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Tokens } from '@/adapters/types';
import { baseApi } from '@/api/baseApi';
import { generatedApi } from '@/api/generated';

import { signedIn, signedOut } from './authSlice';
import { HAS_SIGNED_IN_KEY } from './storageKeys';
import type { AppThunk } from './types';

function startSession(): AppThunk {
  return (dispatch, _getState, { socketConnection }) => {
    socketConnection.open();
    dispatch(signedIn());
  };
}

/** Removes the user's tokens, cache, slices and notifications from this phone. Sends no request. */
export function clearSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters, session, socketConnection }) => {
    socketConnection.close();
    dispatch(signedOut());
    dispatch(baseApi.util.resetApiState());
    await Promise.all([session.deleteTokens(), adapters.notifications.clearNotifications()]);
    adapters.draftPhotos.deleteAllPhotos();
  };
}

/** Resumes the stored session at launch, without a request, so that it also works offline. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters, session }) => {
    // iOS keeps secure storage after an uninstall, but not AsyncStorage.
    if ((await AsyncStorage.getItem(HAS_SIGNED_IN_KEY)) !== null) {
      await session.loadTokens().catch(adapters.reportError);
    }
    if (session.getTokens()) {
      dispatch(startSession());
    } else {
      await dispatch(clearSession());
    }
  };
}

/** Starts a session with the result of `POST /auth/verify`. */
export function signIn(tokens: Tokens): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { session }) => {
    await Promise.all([
      session.saveTokens(tokens),
      AsyncStorage.setItem(HAS_SIGNED_IN_KEY, 'true'),
    ]);
    dispatch(startSession());
  };
}

/** Signs out at once, also offline, and asks the server to end the session. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { session }) => {
    const tokens = session.getTokens();
    await dispatch(clearSession());
    if (tokens) {
      const refreshTokenBody = { refreshToken: tokens.refreshToken };
      await dispatch(
        generatedApi.endpoints.logOut.initiate({ refreshTokenBody }, { track: false }),
      );
    }
  };
}
