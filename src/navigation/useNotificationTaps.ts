import { getActionFromState, getStateFromPath, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAdapters } from '@/adapters/AdaptersContext';

import { linking } from './linking';

/**
 * Opens the screen at a tapped notification's `path`, and ignores a path without a screen.
 * A signed-in screen calls it, so that the tap that launched the app finds its route registered.
 */
export function useNotificationTaps(): void {
  const navigation = useNavigation();
  const { notifications } = useAdapters();

  useEffect(
    () =>
      notifications.subscribeToTaps(({ path }) => {
        const state = typeof path === 'string' ? getStateFromPath(path, linking.config) : undefined;
        const action = state && getActionFromState(state, linking.config);
        if (action) {
          navigation.dispatch(action);
        }
      }),
    [navigation, notifications],
  );
}
