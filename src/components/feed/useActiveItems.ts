import { useOwnItemsInfiniteQuery } from '@/api/ownItems';

const MAX_ACTIVE_ITEM_COUNT = 50;

/** Returns the user's newest active items. `activeItems` is undefined until they have loaded. */
export function useActiveItems() {
  const query = useOwnItemsInfiniteQuery({ state: 'active', limit: MAX_ACTIVE_ITEM_COUNT });
  return { activeItems: query.data?.pages[0]?.results, query };
}
