import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ItemState } from '@/api/generated';
import { useCountOwnItemsQuery } from '@/api/items';
import { useOwnItemsInfiniteQuery } from '@/api/ownItems';
import { Button } from '@/components/ui/Button';
import { DividedList } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/Skeleton';

import { getItemCount } from './getItemCount';
import { ItemStateChips } from './ItemStateChips';
import { OwnItemRow } from './OwnItemRow';
import { OwnItemsEmptyState } from './OwnItemsEmptyState';

const ROW_COUNT = 3;

/** The user's newest items by state, for a parent with 16-point gutters. Its tag is `OwnItems`. */
export function OwnItemsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [state, setState] = useState<ItemState>();
  const { data: counts } = useCountOwnItemsQuery();
  const query = useOwnItemsInfiniteQuery({ state });
  const itemCount = counts ? getItemCount(counts, state) : 0;
  const items = query.currentData?.pages[0]?.results.slice(0, ROW_COUNT);

  function renderItems() {
    if (items === undefined) {
      return query.isError && !query.isFetching ? (
        <ErrorState variant="card" error={query.error} onRetry={query.refetch} />
      ) : (
        <ListSkeleton rowCount={ROW_COUNT} />
      );
    }
    if (items.length === 0) {
      return <OwnItemsEmptyState variant="card" isFiltered={state !== undefined} />;
    }
    return (
      <DividedList>
        {items.map((item) => (
          <OwnItemRow key={item.id} item={item} />
        ))}
        {itemCount > ROW_COUNT && (
          <Button
            variant="text"
            size="medium"
            label={t('item.own.seeAll', { total: itemCount })}
            onPress={() => navigation.navigate('MyItems', { state })}
          />
        )}
      </DividedList>
    );
  }

  return (
    <View className="gap-3">
      <ItemStateChips value={state} onChange={setState} />
      {renderItems()}
    </View>
  );
}
