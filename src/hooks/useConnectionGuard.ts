import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';

import { useIsOnline } from './useIsOnline';

/** Returns a wrapper for an action that is never queued. Offline, it shows why instead of running. */
export function useConnectionGuard() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (action: () => unknown) => () =>
    isOnline ? action() : showToast(t('chat.needsConnection'), { type: 'info' });
}
