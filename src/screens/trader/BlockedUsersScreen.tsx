import { useTranslation } from 'react-i18next';

import type { UserSummary } from '@/api/generated';
import { useBlockedUsersInfiniteQuery, useUnblockUserMutation } from '@/api/safety';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/toast';
import { TraderRow } from '@/components/user/TraderRow';
import { useLanguage } from '@/hooks/useLanguage';
import { useSheetSubject } from '@/hooks/useSheetSubject';
import type { RootScreenProps } from '@/navigation/types';
import { formatDate } from '@/utils/dates';
import { getTraderName } from '@/utils/traderName';

export function BlockedUsersScreen({ navigation }: RootScreenProps<'BlockedUsers'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const query = useBlockedUsersInfiniteQuery({});
  const [unblockUser] = useUnblockUserMutation();
  const { subject: blockedUser, openSheet, visibility } = useSheetSubject<UserSummary>();
  const hasBlocks = Boolean(query.currentData?.pages[0]?.results.length);

  async function confirmUnblock(user: UserSummary) {
    await unblockUser({ userId: user.id }).unwrap();
    showToast(t('safety.blocked.done', { name: getTraderName(user, t) }));
  }

  return (
    <Screen header={<ScreenHeader title={t('safety.blocked.title')} />}>
      <PagedList
        query={query}
        layout="divided"
        keyExtractor={({ user }) => user.id}
        skeleton={<ListSkeleton round thumbnailSize={40} />}
        header={
          hasBlocks && (
            <Text variant="secondary" color="muted">
              {t('safety.blocked.description')}
            </Text>
          )
        }
        empty={
          <EmptyState
            icon="ban-outline"
            title={t('safety.blocked.emptyTitle')}
            message={t('safety.blocked.emptyMessage')}
            action={{
              label: t('settings.safetyGuide'),
              icon: 'shield-checkmark-outline',
              variant: 'tinted',
              onPress: () => navigation.navigate('SafetyGuide'),
            }}
          />
        }
        renderItem={({ user, blockedAt }) => (
          <TraderRow
            user={user}
            className="px-3 py-2.5"
            trailing={
              <Button
                label={t('safety.blocked.unblock')}
                aria-label={t('safety.blocked.unblockLabel', { name: getTraderName(user, t) })}
                variant="secondary"
                size="medium"
                onPress={() => openSheet(user)}
              />
            }
          >
            <Text variant="caption" color="muted">
              {t('safety.blocked.since', { date: formatDate(blockedAt, language) })}
            </Text>
          </TraderRow>
        )}
      />
      {blockedUser && (
        <ConfirmSheet
          {...visibility}
          title={t('safety.blocked.confirmTitle', { name: getTraderName(blockedUser, t) })}
          message={t('safety.blocked.confirmMessage')}
          confirmLabel={t('safety.blocked.confirm')}
          onConfirm={() => confirmUnblock(blockedUser)}
        />
      )}
    </Screen>
  );
}
