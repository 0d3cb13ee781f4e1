import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/AdaptersContext';
import type { NotificationPermission } from '@/adapters/types';
import { Notice } from '@/components/ui/Notice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { enablePush, pushPromptAnswered } from '@/store/pushSlice';

/** Explains notifications before the system asks for permission. It is shown until answered. */
export function PushPrompt() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { notifications, reportError } = useAdapters();
  const isAnswered = useAppSelector((state) => state.push.isPromptAnswered);
  const [permission, setPermission] = useState<NotificationPermission>();

  useEffect(() => {
    notifications.getPermission().then(setPermission, reportError);
  }, [notifications, reportError]);

  if (isAnswered || permission !== 'undetermined') {
    return null;
  }
  return (
    <Notice
      tone="gold"
      icon="notifications"
      title={t('messages.push.title')}
      message={t('messages.push.message')}
      actions={[
        { label: t('messages.push.enable'), onPress: () => void dispatch(enablePush()) },
        { label: t('messages.push.dismiss'), onPress: () => dispatch(pushPromptAnswered()) },
      ]}
    />
  );
}
