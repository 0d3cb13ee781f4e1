import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { feedApi } from '@/api/feed';
import { useCountOwnItemsQuery } from '@/api/items';
import { FilterSheet } from '@/components/feed/FilterSheet';
import { HomeEmptyState } from '@/components/feed/HomeEmptyState';
import { HomeListHeader } from '@/components/feed/HomeListHeader';
import { buildFeedArguments } from '@/components/feed/listFilters';
import { LocationButton } from '@/components/feed/LocationButton';
import { SearchBar } from '@/components/feed/SearchBar';
import { useActiveItems } from '@/components/feed/useActiveItems';
import { useFeedList } from '@/components/feed/useFeedList';
import { useHomeFilters } from '@/components/feed/useHomeFilters';
import { CategoryStrip } from '@/components/item/CategoryStrip';
import { ItemCard } from '@/components/item/ItemCard';
import { ItemGridSkeleton } from '@/components/item/ItemGridSkeleton';
import { SaveItemButton } from '@/components/saved/SaveItemButton';
import { GradientHeader } from '@/components/ui/GradientHeader';
import { Logo } from '@/components/ui/Logo';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import type { TabScreenProps } from '@/navigation/types';

export function HomeScreen({ navigation }: TabScreenProps<'Home'>) {
  const { t } = useTranslation();
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const { activeItems, query: activeItemsQuery } = useActiveItems();
  const countsQuery = useCountOwnItemsQuery();
  const activeItemIds = activeItems?.map((item) => item.id) ?? [];
  const hasActiveItems = activeItemIds.length > 0;

  const filterState = useHomeFilters(activeItemIds);
  const { filters, scope, changeFilters } = filterState;
  const { query, listRef } = useFeedList(buildFeedArguments(filters, scope));
  // An invalidated entry without a subscriber is deleted, and the next launch may be offline.
  feedApi.endpoints.feed.useInfiniteQuerySubscription(
    buildFeedArguments(filterState.launchFilters, { kind: 'compatible' }),
  );

  const refetchAll = () =>
    Promise.all([query.refetch(), activeItemsQuery.refetch(), countsQuery.refetch()]);
  const hasFailed = query.isError && query.currentData === undefined;

  return (
    <Screen
      header={
        <GradientHeader
          title={<Logo />}
          action={<LocationButton value={filters} onChange={changeFilters} />}
          strip={
            <CategoryStrip
              value={filters.categoryId}
              onChange={(categoryId) => changeFilters({ categoryId })}
            />
          }
        >
          <SearchBar
            placeholder={t('home.search')}
            query={filters.query}
            onQueryChange={(typedQuery) => changeFilters({ query: typedQuery })}
            filterCount={filterState.filterCount}
            onOpenFilters={() => setIsFilterSheetOpen(true)}
          />
        </GradientHeader>
      }
    >
      <PagedList
        layout="grid"
        query={{ ...query, refetch: refetchAll }}
        listRef={listRef}
        keyExtractor={(item) => item.id}
        renderItem={(item) => (
          <ItemCard
            item={item}
            action={<SaveItemButton item={item} />}
            onPress={() => navigation.navigate('ItemDetail', { itemId: item.id })}
          />
        )}
        header={
          <HomeListHeader
            filterState={filterState}
            activeItems={activeItems}
            inReviewCount={countsQuery.data?.pendingReview}
            hasFeedFailed={hasFailed}
          />
        }
        skeleton={<ItemGridSkeleton />}
        empty={<HomeEmptyState filterState={filterState} hasActiveItems={hasActiveItems} />}
      />
      <FilterSheet
        open={isFilterSheetOpen}
        onClose={() => setIsFilterSheetOpen(false)}
        value={filters}
        defaultValue={filterState.sheetDefaults}
        canFilterByMutualFit={hasActiveItems}
        onApply={changeFilters}
      />
    </Screen>
  );
}
