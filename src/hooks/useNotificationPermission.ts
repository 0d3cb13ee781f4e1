import { openSettings } from 'expo-linking';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '@/adapters/AdaptersContext';
import type { NotificationPermission } from '@/adapters/types';
import { useAppDispatch } from '@/store/hooks';
import { enablePush } from '@/store/pushThunks';

/** Returns the system permission, null until it is read, and the action that asks for it. */
export function useNotificationPermission() {
  const dispatch = useAppDispatch();
  const { notifications, reportError } = useAdapters();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  useEffect(() => {
    const readPermission = () =>
      void notifications.getPermission().then(setPermission, reportError);
    readPermission();
    // The user can change the permission in the system settings.
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [notifications, reportError]);

  /** Shows the system prompt, or the system settings once the prompt is no longer available. */
  async function requestPermission() {
    await (permission === 'denied' ? openSettings() : dispatch(enablePush()));
    setPermission(await notifications.getPermission());
  }

  return { permission, requestPermission };
}
