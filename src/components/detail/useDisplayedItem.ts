import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';

import { isApiError } from '@/api/errors';
import { removeFeedCard } from '@/api/feed';
import { findCachedCard } from '@/api/findCachedCard';
import type { ItemCard, ItemDetail } from '@/api/generated';
import { useGetItemQuery } from '@/api/items';
import { useAppDispatch } from '@/store/hooks';
import type { RootState } from '@/store/types';

/** An item's detail, or its card until the detail has loaded. */
export type DisplayedItem = ItemCard & Partial<ItemDetail>;

export function useDisplayedItem(itemId: string) {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const [cachedCard] = useState(() => findCachedCard(store.getState(), itemId));
  // Another user's edit or withdrawal sends this phone no event, so every visit refetches.
  const query = useGetItemQuery({ itemId }, { refetchOnMountOrArgChange: true });
  const isGone = isApiError(query.error) && query.error.code === 'not_found';
  const item: DisplayedItem | undefined = isGone ? undefined : (query.currentData ?? cachedCard);
  const isUnlisted = !query.isFetching && (isGone || (query.isSuccess && item?.state !== 'active'));

  useEffect(() => {
    if (isUnlisted) {
      dispatch(removeFeedCard(itemId));
    }
  }, [dispatch, isUnlisted, itemId]);

  return { query, item, isGone };
}
