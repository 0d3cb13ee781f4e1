import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage } from '@/utils/errorMessage';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => unknown;
  variant?: 'page' | 'card';
}

export function ErrorState({ error, onRetry, variant }: ErrorStateProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <EmptyState
      icon={isOnline ? 'alert-circle' : 'cloud-offline'}
      tone="warning"
      title={t('common.loadFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
      variant={variant}
    />
  );
}
