import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { pushPromptAnswered } from '@/store/pushSlice';
import { enablePush } from '@/store/pushThunks';

/** Explains notifications before the system asks for permission. It is shown until answered. */
export function PushPrompt() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { permission } = useNotificationPermission();
  const isAnswered = useAppSelector((state) => state.push.isPromptAnswered);

  if (isAnswered || permission !== 'undetermined') {
    return null;
  }
  return (
    <Notice
      tone="neutral"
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
