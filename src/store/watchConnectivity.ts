import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { resolveServerUrl } from '@/api/serverUrl';

import { connectivityChanged } from './networkSlice';
import type { AppThunk } from './types';

/** Tracks the network state, and reconnects the socket when the network or the app returns. */
export function watchConnectivity(): AppThunk {
  return (dispatch, getState, { socketConnection }) => {
    NetInfo.configure({
      reachabilityUrl: resolveServerUrl('/health/live'),
      reachabilityMethod: 'GET',
      reachabilityTest: (response) => Promise.resolve(response.ok),
    });

    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      // Either value is null while it is unknown.
      const isOnline = isConnected !== false && isInternetReachable !== false;
      if (isOnline === getState().network.isOnline) {
        return;
      }
      dispatch(connectivityChanged(isOnline));
      if (isOnline) {
        socketConnection.resume();
      } else {
        socketConnection.pause();
      }
    });

    AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        // iOS reports no network change while the app is in the background.
        void NetInfo.refresh();
        socketConnection.resume();
      }
    });
  };
}
