import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch } from '@/store/hooks';
import { registerPushToken } from '@/store/pushThunks';

import { useIsOnline } from './useIsOnline';

/**
 * Registers the device at launch, after a reconnection and on each return to the foreground,
 * because the token and the permission can both change while the app is in the background.
 */
export function usePushRegistration(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    void dispatch(registerPushToken());
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        void dispatch(registerPushToken());
      }
    });
    return () => subscription.remove();
  }, [dispatch, isOnline]);
}
