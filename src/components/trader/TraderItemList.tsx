import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { TraderProfile } from '@/api/generated';
import { useTraderItemsInfiniteQuery } from '@/api/traders';
import { ItemCard } from '@/components/item/ItemCard';
import { ItemGridSkeleton } from '@/components/item/ItemGridSkeleton';
import { SaveItemButton } from '@/components/saved/SaveItemButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import type { RootStackParamList } from '@/navigation/types';

interface TraderItemListProps {
  trader: TraderProfile;
  header: ReactNode;
  onRefresh: () => unknown;
}

export function TraderItemList({ trader, ...listProps }: TraderItemListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  const query = useTraderItemsInfiniteQuery(
    { userId: trader.id },
    { refetchOnMountOrArgChange: true },
  );
  return (
    <PagedList
      {...listProps}
      query={query}
      layout="grid"
      keyExtractor={(item) => item.id}
      renderItem={(item) => (
        <ItemCard
          item={item}
          onPress={() => navigation.push('ItemDetail', { itemId: item.id })}
          action={<SaveItemButton item={item} />}
        />
      )}
      skeleton={<ItemGridSkeleton rowCount={1} />}
      empty={
        <EmptyState
          variant="card"
          icon="cube"
          title={t('ratings.profile.noItems')}
          message={t('ratings.profile.noItemsMessage')}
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
