import type { RootState } from '@/store/types';

import type { ItemCard } from './generated';

function findCardIn(value: unknown, itemId: string): ItemCard | undefined {
  if (typeof value !== 'object' || value === null) {
    return undefined;
  }
  // Of the API's shapes with an item's id, only a card and its extensions have `offerCount`.
  if ('id' in value && value.id === itemId && 'offerCount' in value && 'ownerId' in value) {
    return value as ItemCard;
  }
  for (const child of Object.values(value)) {
    const card = findCardIn(child, itemId);
    if (card) {
      return card;
    }
  }
  return undefined;
}

/** Returns the item's card from the most recently fetched response that contains it. */
export function findCachedCard(state: RootState, itemId: string): ItemCard | undefined {
  const responses = Object.values(state.api.queries)
    .sort((a, b) => (b?.fulfilledTimeStamp ?? 0) - (a?.fulfilledTimeStamp ?? 0))
    .map((entry) => entry?.data);
  return findCardIn(responses, itemId);
}
