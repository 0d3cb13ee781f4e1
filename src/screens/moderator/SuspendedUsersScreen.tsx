import { useTranslation } from 'react-i18next';

import type { UserSummary } from '@/api/generated';
import { useLiftSuspensionMutation, useSuspendedUsersInfiniteQuery } from '@/api/moderation';
import { EmptyModerationList } from '@/components/moderation/EmptyModerationList';
import { SanctionDetails } from '@/components/moderation/SanctionDetails';
import { TraderListSkeleton } from '@/components/moderation/skeletons';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { showToast } from '@/components/ui/toast';
import { TraderRow } from '@/components/user/TraderRow';
import { useSheetSubject } from '@/hooks/useSheetSubject';

export function SuspendedUsersScreen() {
  const { t } = useTranslation();
  const query = useSuspendedUsersInfiniteQuery();
  const [liftSuspension] = useLiftSuspensionMutation();
  const { subject, openSheet, visibility } = useSheetSubject<UserSummary>();

  async function handleLift(userId: string) {
    await liftSuspension({ userId }).unwrap();
    showToast(t('moderation.suspendedUsers.lifted'));
  }

  return (
    <Screen header={<ScreenHeader title={t('moderation.suspendedUsers.title')} />}>
      <PagedList
        query={query}
        keyExtractor={({ suspension }) => suspension.id}
        renderItem={({ user, suspension }) => (
          <Card className="gap-3 p-3">
            <TraderRow user={user} />
            <SanctionDetails sanction={suspension} />
            <Button
              label={t('moderation.suspendedUsers.lift')}
              variant="secondary"
              size="medium"
              onPress={() => openSheet(user)}
            />
          </Card>
        )}
        skeleton={<TraderListSkeleton />}
        empty={
          <EmptyModerationList
            query={query}
            icon="people-outline"
            tone="success"
            title={t('moderation.suspendedUsers.emptyTitle')}
            message={t('moderation.suspendedUsers.emptyMessage')}
          />
        }
      />
      {subject && (
        <ConfirmSheet
          {...visibility}
          title={t('moderation.suspendedUsers.liftTitle')}
          message={t('moderation.suspendedUsers.liftMessage')}
          confirmLabel={t('moderation.suspendedUsers.lift')}
          onConfirm={() => handleLift(subject.id)}
        >
          <TraderRow user={subject} />
        </ConfirmSheet>
      )}
    </Screen>
  );
}
