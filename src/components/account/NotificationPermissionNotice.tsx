import { openSettings } from 'expo-linking';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useAdapters } from '@/adapters/AdaptersContext';
import type { NotificationPermission } from '@/adapters/types';
import { Notice } from '@/components/ui/Notice';
import { showErrorToast } from '@/components/ui/toast';
import { useAppDispatch } from '@/store/hooks';
import { enablePush } from '@/store/pushSlice';

/** Shown while the phone does not permit notifications, with the way to permit them. */
export function NotificationPermissionNotice() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notifications, reportError } = useAdapters();
  const [permission, setPermission] = useState<NotificationPermission>();

  const readPermission = useCallback(() => {
    notifications.getPermission().then(setPermission, reportError);
  }, [notifications, reportError]);

  useEffect(() => {
    readPermission();
    // The user may return from the system settings with another permission.
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [readPermission]);

  if (permission === undefined || permission === 'granted') {
    return null;
  }
  const action =
    permission === 'denied'
      ? {
          label: t('settings.notifications.openSystemSettings'),
          onPress: () => void openSettings().catch(showErrorToast),
        }
      : {
          label: t('settings.notifications.allow'),
          onPress: () => void dispatch(enablePush()).then(readPermission, showErrorToast),
        };
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title={t('settings.notifications.disabled')}
      actions={[action]}
    />
  );
}
