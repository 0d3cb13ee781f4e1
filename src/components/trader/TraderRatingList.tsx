import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TraderProfile } from '@/api/generated';
import { useTraderRatingsInfiniteQuery } from '@/api/traders';
import { RatingRow } from '@/components/ratings/RatingRow';
import { RatingSummary } from '@/components/ratings/RatingSummary';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { ListSkeleton } from '@/components/ui/Skeleton';
import type { RootStackParamList } from '@/navigation/types';

interface TraderRatingListProps {
  trader: TraderProfile;
  header: ReactNode;
  onRefresh: () => unknown;
}

export function TraderRatingList({ trader, header, onRefresh }: TraderRatingListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const query = useTraderRatingsInfiniteQuery(
    { userId: trader.id },
    { refetchOnMountOrArgChange: true },
  );
  return (
    <PagedList
      query={query}
      layout="divided"
      onRefresh={onRefresh}
      header={
        <>
          {header}
          <RatingSummary trader={trader} />
        </>
      }
      keyExtractor={(rating) => rating.id}
      renderItem={(rating) => <RatingRow rating={rating} ratedUserId={trader.id} />}
      skeleton={<ListSkeleton round rowCount={3} thumbnailSize={40} />}
      empty={
        <EmptyState
          variant="card"
          icon="star"
          tone="gold"
          title={t('ratings.profile.noRatings')}
          message={t('ratings.profile.noRatingsMessage')}
          action={{
            label: t('ratings.profile.browse'),
            variant: 'tinted',
            onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
          }}
        />
      }
    />
  );
}
