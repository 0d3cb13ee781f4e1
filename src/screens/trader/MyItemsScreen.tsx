import { useTranslation } from 'react-i18next';

import { useCountOwnItemsQuery } from '@/api/items';
import { useOwnItemsInfiniteQuery } from '@/api/ownItems';
import { ItemStateChips } from '@/components/item/ItemStateChips';
import { OwnItemRow } from '@/components/item/OwnItemRow';
import { OwnItemsEmptyState } from '@/components/item/OwnItemsEmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { RootScreenProps } from '@/navigation/types';

export function MyItemsScreen({ navigation, route }: RootScreenProps<'MyItems'>) {
  const { t } = useTranslation();
  const state = route.params?.state;
  const countsQuery = useCountOwnItemsQuery();
  const query = useOwnItemsInfiniteQuery({ state });

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('item.own.title')}
          actions={
            <IconButton
              icon="add"
              label={t('item.own.add')}
              onPress={() => navigation.navigate('ItemEditor')}
            />
          }
        />
      }
    >
      <PagedList
        query={query}
        layout="divided"
        header={
          <ItemStateChips
            value={state}
            onChange={(nextState) => navigation.setParams({ state: nextState })}
          />
        }
        keyExtractor={(item) => item.id}
        renderItem={(item) => <OwnItemRow item={item} />}
        empty={<OwnItemsEmptyState isFiltered={state !== undefined} />}
        onRefresh={countsQuery.refetch}
      />
    </Screen>
  );
}
