import { useTranslation } from 'react-i18next';

import type { UserSummary } from '@/api/generated';
import { useBadgeCandidatesInfiniteQuery } from '@/api/moderation';
import { BadgeSheet } from '@/components/moderation/BadgeSheet';
import { EmptyModerationList } from '@/components/moderation/EmptyModerationList';
import { UserHistoryLines } from '@/components/moderation/UserHistoryLines';
import { TraderListSkeleton } from '@/components/moderation/skeletons';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TraderRow } from '@/components/user/TraderRow';
import { useSheetSubject } from '@/hooks/useSheetSubject';
import type { RootScreenProps } from '@/navigation/types';

export function BadgeCandidatesScreen({ navigation }: RootScreenProps<'BadgeCandidates'>) {
  const { t } = useTranslation();
  const query = useBadgeCandidatesInfiniteQuery();
  const badgeSheet = useSheetSubject<UserSummary>();

  return (
    <Screen header={<ScreenHeader title={t('moderation.candidates.title')} />}>
      <PagedList
        query={query}
        keyExtractor={({ user }) => user.id}
        renderItem={(history) => (
          <Card className="gap-2.5 p-3">
            <TraderRow
              user={history.user}
              onPress={() => navigation.navigate('TraderProfile', { userId: history.user.id })}
            />
            <UserHistoryLines history={history} />
            <Button
              label={t('moderation.badge.grant.action')}
              icon="shield-checkmark"
              variant="tinted"
              size="medium"
              onPress={() => badgeSheet.openSheet(history.user)}
            />
          </Card>
        )}
        skeleton={<TraderListSkeleton />}
        empty={
          <EmptyModerationList
            query={query}
            icon="shield-checkmark-outline"
            tone="gold"
            title={t('moderation.candidates.emptyTitle')}
            message={t('moderation.candidates.emptyMessage')}
          />
        }
      />
      {badgeSheet.subject && <BadgeSheet {...badgeSheet.visibility} user={badgeSheet.subject} />}
    </Screen>
  );
}
