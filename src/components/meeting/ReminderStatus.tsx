import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { showErrorToast } from '@/components/ui/toast';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useAppDispatch } from '@/store/hooks';
import { rescheduleReminders } from '@/store/meetingReminders';

export function ReminderStatus() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { permission, requestPermission } = useNotificationPermission();

  function enableReminders() {
    requestPermission().then(() => dispatch(rescheduleReminders()), showErrorToast);
  }

  if (permission === null) {
    return null;
  }
  return permission === 'granted' ? (
    <Notice icon="notifications" message={t('meeting.reminder.enabled')} />
  ) : (
    <Notice
      icon="notifications-off"
      message={t('meeting.reminder.disabled')}
      actions={[{ label: t('meeting.reminder.enable'), onPress: enableReminders }]}
    />
  );
}
