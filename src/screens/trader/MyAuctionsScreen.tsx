import { useTranslation } from 'react-i18next';

import { useOwnAuctionsInfiniteQuery } from '@/api/ownAuctions';
import { OwnAuctionCard } from '@/components/auctions/OwnAuctionCard';
import { AuctionListSkeleton } from '@/components/feed/AuctionCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { RootScreenProps } from '@/navigation/types';

export function MyAuctionsScreen({ navigation }: RootScreenProps<'MyAuctions'>) {
  const { t } = useTranslation();
  const query = useOwnAuctionsInfiniteQuery();

  return (
    <Screen header={<ScreenHeader title={t('requests.myAuctions.title')} />}>
      <PagedList
        query={query}
        keyExtractor={(auction) => auction.item.id}
        renderItem={(auction) => <OwnAuctionCard auction={auction} />}
        skeleton={<AuctionListSkeleton />}
        empty={
          <EmptyState
            icon="hammer-outline"
            title={t('requests.myAuctions.emptyTitle')}
            message={t('requests.myAuctions.emptyMessage')}
            action={{
              label: t('navigation.addItem'),
              icon: 'add',
              onPress: () => navigation.navigate('ItemEditor'),
            }}
          />
        }
      />
    </Screen>
  );
}
