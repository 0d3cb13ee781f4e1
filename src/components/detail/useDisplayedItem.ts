import { useState } from 'react';
import { useStore } from 'react-redux';

import { isApiError } from '@/api/errors';
import { findCachedCard } from '@/api/findCachedCard';
import type { ItemCard, ItemDetail } from '@/api/generated';
import { useGetItemQuery } from '@/api/items';
import type { RootState } from '@/store/types';

/** An item's detail, or its card until the detail has loaded. */
export type DisplayedItem = ItemCard & Partial<ItemDetail>;

export function useDisplayedItem(itemId: string) {
  const store = useStore<RootState>();
  const [cachedCard] = useState(() => findCachedCard(store.getState(), itemId));
  // Another user's edit or withdrawal sends this phone no event, so every visit refetches.
  const query = useGetItemQuery({ itemId }, { refetchOnMountOrArgChange: true });
  const isGone = isApiError(query.error) && query.error.code === 'not_found';
  const item: DisplayedItem | undefined = isGone ? undefined : (query.currentData ?? cachedCard);
  return { query, item, isGone };
}
