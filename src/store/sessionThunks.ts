import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Tokens } from '@/adapters/types';
import { baseApi } from '@/api/baseApi';
import { generatedApi } from '@/api/generated';

import { sessionExpired, signedIn, signedOut } from './authSlice';
import { sendLogout } from './logoutSender';
import { HAS_SIGNED_IN_KEY } from './storageKeys';
import type { AppThunk } from './types';

function startSession(): AppThunk {
  return (dispatch, _getState, { socketConnection }) => {
    socketConnection.open();
    dispatch(signedIn());
  };
}

/** Deletes the tokens, the API cache and the notifications. No failing step prevents another. */
function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters, session, socketConnection }) => {
    socketConnection.close();
    dispatch(baseApi.util.resetApiState());
    const steps = [
      session.deleteTokens(),
      AsyncStorage.removeItem(HAS_SIGNED_IN_KEY),
      adapters.notifications.clearNotifications(),
    ];
    await Promise.all(steps.map((step) => step.catch(adapters.reportError)));
  };
}

/** Removes everything of the user from this phone. Sends no request. */
export function clearSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { adapters }) => {
    dispatch(signedOut());
    await dispatch(endSession());
    adapters.draftPhotos.deleteAllPhotos();
    await adapters.deleteCachedFiles().catch(adapters.reportError);
  };
}

/** Shows sign-in, and keeps the drafts and the send queue for the same user's next session. */
export function expireSession(): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(sessionExpired());
    return dispatch(endSession());
  };
}

/** Deletes what an expired session left, unless the current tokens belong to the same user. */
function deleteOtherUsersDrafts(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { adapters }) => {
    const { userId } = getState().draftOwner;
    if (userId === null) {
      return;
    }
    const { data: user } = await dispatch(
      generatedApi.endpoints.getMe.initiate(undefined, { subscribe: false }),
    );
    if (user?.id !== userId) {
      dispatch(signedOut());
      dispatch(baseApi.util.resetApiState());
      adapters.draftPhotos.deleteAllPhotos();
    }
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
      await dispatch(expireSession());
    }
  };
}

/** Starts a session with the result of `POST /auth/verify`. */
export function signIn(tokens: Tokens): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { session }) => {
    await session.saveTokens(tokens);
    await dispatch(deleteOtherUsersDrafts());
    // Written last, so that a launch never resumes this session with another user's drafts.
    await AsyncStorage.setItem(HAS_SIGNED_IN_KEY, 'true');
    dispatch(startSession());
  };
}

/** Signs out at once, also offline, and asks the server to end the session. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { session }) => {
    const tokens = session.getTokens();
    await dispatch(clearSession());
    if (tokens) {
      await dispatch(sendLogout(tokens.refreshToken));
    }
  };
}
