import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isApiError } from '@/api/errors';
import type { TraderProfile } from '@/api/generated';
import { useGetTraderQuery } from '@/api/traders';
import { ItemGridSkeleton } from '@/components/item/ItemGridSkeleton';
import { TraderCard } from '@/components/trader/TraderCard';
import { TraderItemList } from '@/components/trader/TraderItemList';
import { TraderMenu } from '@/components/trader/TraderMenu';
import { TraderRatingList } from '@/components/trader/TraderRatingList';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { RootScreenProps } from '@/navigation/types';
import { joinDetails } from '@/utils/text';

type ProfileTab = 'items' | 'ratings';

export function TraderProfileScreen({ navigation, route }: RootScreenProps<'TraderProfile'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { userId, tab = 'items' } = route.params;
  const query = useGetTraderQuery({ userId }, { refetchOnMountOrArgChange: true });
  // A block, suspension or deletion also hides the cached profile.
  const isHidden = isApiError(query.error) && query.error.status === 404;
  const trader = isHidden ? undefined : query.currentData;
  const menu = trader && trader.id !== user?.id && (
    <TraderMenu trader={trader} onBlocked={() => navigation.popToTop()} />
  );

  return (
    <Screen header={<ScreenHeader title={t('ratings.profile.title')} actions={menu} />}>
      {isHidden ? (
        <EmptyState
          icon="person"
          tone="neutral"
          title={t('ratings.profile.unavailable')}
          message={t('ratings.profile.unavailableMessage')}
          action={{
            label: t('ratings.profile.browse'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
          }}
        />
      ) : (
        <QueryState query={query} skeleton={<ProfileSkeleton />}>
          {(profile) => (
            <ProfileContent
              trader={profile}
              tab={tab}
              onTabChange={(selectedTab) => navigation.setParams({ tab: selectedTab })}
              onRefresh={query.refetch}
            />
          )}
        </QueryState>
      )}
    </Screen>
  );
}

interface ProfileContentProps {
  trader: TraderProfile;
  tab: ProfileTab;
  onTabChange: (tab: ProfileTab) => void;
  onRefresh: () => unknown;
}

function ProfileContent({ trader, tab, onTabChange, onRefresh }: ProfileContentProps) {
  const { t } = useTranslation();
  const itemsLabel = joinDetails(t('ratings.profile.itemsTab'), String(trader.activeItemCount));
  const ratingsLabel = joinDetails(t('ratings.profile.ratingsTab'), String(trader.ratingCount));
  const header = (
    <>
      <TraderCard trader={trader} />
      <SegmentedControl
        value={tab}
        onChange={onTabChange}
        options={[
          { value: 'items', label: itemsLabel },
          { value: 'ratings', label: ratingsLabel },
        ]}
      />
    </>
  );

  const List = tab === 'items' ? TraderItemList : TraderRatingList;
  return <List trader={trader} header={header} onRefresh={onRefresh} />;
}

function ProfileSkeleton() {
  return (
    <View className="gap-3 overflow-hidden p-4">
      <SkeletonGroup className="gap-3">
        <View className="gap-3.5 rounded-header border border-border bg-card p-4">
          <View className="flex-row items-center gap-3">
            <Skeleton className="size-14 rounded-full" />
            <View className="flex-1 gap-2">
              <Skeleton className="h-4 w-2/5 rounded-full" />
              <Skeleton className="h-3 w-3/4 rounded-full" />
            </View>
          </View>
          <Skeleton className="h-[52px] rounded-control" />
        </View>
        <Skeleton className="h-11 rounded-control" />
      </SkeletonGroup>
      <ItemGridSkeleton rowCount={1} />
    </View>
  );
}
