import { useTranslation } from 'react-i18next';

import { useAuditEntriesInfiniteQuery } from '@/api/moderation';
import { AuditEntryRow } from '@/components/moderation/AuditEntryRow';
import { EmptyModerationList } from '@/components/moderation/EmptyModerationList';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ListSkeleton } from '@/components/ui/Skeleton';

export function AuditLogScreen() {
  const { t } = useTranslation();
  const query = useAuditEntriesInfiniteQuery();
  return (
    <Screen header={<ScreenHeader title={t('moderation.audit.title')} />}>
      <PagedList
        query={query}
        layout="divided"
        keyExtractor={({ id }) => id}
        renderItem={(entry) => <AuditEntryRow entry={entry} />}
        skeleton={<ListSkeleton round rowCount={6} thumbnailSize={36} />}
        empty={
          <EmptyModerationList
            query={query}
            icon="receipt-outline"
            title={t('moderation.audit.emptyTitle')}
            message={t('moderation.audit.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
