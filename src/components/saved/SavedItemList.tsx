import { useTranslation } from 'react-i18next';

import { useSavedItemsInfiniteQuery } from '@/api/savedItems';
import { ItemGridSkeleton } from '@/components/item/ItemGridSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';

import { SavedItemCard } from './SavedItemCard';

export function SavedItemList({ onBrowse }: { onBrowse: () => void }) {
  const { t } = useTranslation();
  // No event reports that another user's item is gone.
  const query = useSavedItemsInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
  return (
    <PagedList
      query={query}
      layout="grid"
      keyExtractor={(entry) => entry.itemId}
      renderItem={(entry) => <SavedItemCard entry={entry} />}
      skeleton={<ItemGridSkeleton />}
      empty={
        <EmptyState
          icon="heart"
          title={t('saved.items.empty')}
          message={t('saved.items.emptyMessage')}
          action={{ label: t('saved.items.browse'), onPress: onBrowse }}
        />
      }
    />
  );
}
