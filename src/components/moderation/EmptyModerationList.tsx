import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

type EmptyModerationListProps = Pick<
  ComponentProps<typeof EmptyState>,
  'icon' | 'tone' | 'title' | 'message'
> & { query: { refetch: () => { unwrap: () => Promise<unknown> } } };

/** The empty state of a moderator's list, with a button that refetches `query`. */
export function EmptyModerationList({ query, ...props }: EmptyModerationListProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...props}
      action={{
        label: t('moderation.checkAgain'),
        icon: 'refresh',
        variant: 'tinted',
        onPress: () => query.refetch().unwrap(),
      }}
    />
  );
}
