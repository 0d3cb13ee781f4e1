import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { showErrorToast } from '@/components/ui/toast';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';

/** Shown while the phone does not permit notifications, with the way to permit them. */
export function NotificationPermissionNotice() {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === null || permission === 'granted') {
    return null;
  }

  const actionName = permission === 'denied' ? 'openSystemSettings' : 'allow';
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title={t('settings.notifications.disabled')}
      actions={[
        {
          label: t(`settings.notifications.${actionName}`),
          onPress: () => void requestPermission().catch(showErrorToast),
        },
      ]}
    />
  );
}
