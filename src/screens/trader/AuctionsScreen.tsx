import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetInboxQuery } from '@/api/inbox';
import { AuctionCard, AuctionListSkeleton } from '@/components/feed/AuctionCard';
import { BandChips } from '@/components/feed/BandChips';
import { FilterSheet } from '@/components/feed/FilterSheet';
import {
  buildFeedArguments,
  countSheetFilters,
  hasAnyFilter,
  type ListFilters,
  NO_LIST_FILTERS,
  NO_SHEET_FILTERS,
} from '@/components/feed/listFilters';
import { SearchBar } from '@/components/feed/SearchBar';
import { useActiveItems } from '@/components/feed/useActiveItems';
import { useFeedList } from '@/components/feed/useFeedList';
import { CategoryStrip } from '@/components/item/CategoryStrip';
import { EmptyState } from '@/components/ui/EmptyState';
import { GradientHeader, HeaderPill } from '@/components/ui/GradientHeader';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import type { TabScreenProps } from '@/navigation/types';
import { joinDetails } from '@/utils/text';

export function AuctionsScreen({ navigation }: TabScreenProps<'Auctions'>) {
  const { t } = useTranslation();
  const [filters, setFilters] = useState(NO_LIST_FILTERS);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const ownAuctionCount = useGetInboxQuery().data?.activeAuctionCount;
  const { activeItems = [] } = useActiveItems();
  const { query, listRef } = useFeedList({
    ...buildFeedArguments(filters, { kind: 'all' }),
    mode: 'auction',
  });

  const changeFilters = (changes: Partial<ListFilters>) =>
    setFilters((current) => ({ ...current, ...changes }));

  const emptyState = hasAnyFilter(filters, NO_SHEET_FILTERS) ? (
    <EmptyState
      icon="search"
      title={t('common.noResults')}
      message={t('home.auctions.noResultsMessage')}
      action={{
        label: t('home.filters.clear'),
        variant: 'tinted',
        onPress: () => setFilters(NO_LIST_FILTERS),
      }}
    />
  ) : (
    <EmptyState
      icon="hammer"
      tone="gold"
      title={t('home.auctions.emptyTitle')}
      message={t('home.auctions.emptyMessage')}
      action={{
        label: t('navigation.addItem'),
        icon: 'add',
        onPress: () => navigation.navigate('ItemEditor'),
      }}
    />
  );

  return (
    <Screen
      header={
        <GradientHeader
          title={t('navigation.auctions')}
          action={
            <HeaderPill
              label={joinDetails(
                t('home.auctions.own'),
                ownAuctionCount ? String(ownAuctionCount) : null,
              )}
              onPress={() => navigation.navigate('MyAuctions')}
            />
          }
          strip={
            <CategoryStrip
              value={filters.categoryId}
              onChange={(categoryId) => changeFilters({ categoryId })}
            />
          }
        >
          <SearchBar
            placeholder={t('home.auctions.search')}
            query={filters.query}
            onQueryChange={(typedQuery) => changeFilters({ query: typedQuery })}
            filterCount={countSheetFilters(filters, NO_SHEET_FILTERS)}
            onOpenFilters={() => setIsFilterSheetOpen(true)}
          />
        </GradientHeader>
      }
    >
      <PagedList
        query={query}
        listRef={listRef}
        keyExtractor={(item) => item.id}
        renderItem={(item) => (
          <AuctionCard
            item={item}
            onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
          />
        )}
        header={
          <BandChips
            className="-mx-4 -my-1"
            value={filters.band}
            onChange={(band) => changeFilters({ band })}
          />
        }
        skeleton={<AuctionListSkeleton />}
        empty={emptyState}
      />
      <FilterSheet
        open={isFilterSheetOpen}
        onClose={() => setIsFilterSheetOpen(false)}
        value={filters}
        defaultValue={NO_SHEET_FILTERS}
        canFilterByMutualFit={activeItems.length > 0}
        onApply={changeFilters}
      />
    </Screen>
  );
}
