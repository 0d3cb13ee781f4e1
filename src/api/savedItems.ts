import type { AppThunk } from '@/store/types';

import { feedApi } from './feed';
import { generatedApi, type ItemCard, type ListSavedItemsApiResponse } from './generated';
import { definePagedQuery, type Page } from './pagination';
import { tradersApi } from './traders';

const savedListMutation = {
  invalidatesTags: (_result: unknown, error: unknown) => (error ? [] : (['SavedItems'] as const)),
};

export const savedItemsApi = generatedApi
  .enhanceEndpoints({
    endpoints: { addSavedItem: savedListMutation, removeSavedItem: savedListMutation },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      savedItems: definePagedQuery<ListSavedItemsApiResponse>(build, {
        query: () => ({ url: '/me/saved-items' }),
        providesTags: ['SavedItems'],
      }),
    }),
  });

/** Writes `saved` to every cached card and detail of the item. */
function cacheSavedFlag(itemId: string, saved: boolean): AppThunk {
  function updateCard(card: ItemCard | null) {
    if (card?.id === itemId) {
      card.saved = saved;
    }
  }
  function updateCards({ pages }: { pages: Page<ItemCard>[] }) {
    pages.flatMap((page) => page.results).forEach(updateCard);
  }

  return (dispatch, getState) => {
    for (const arg of feedApi.util.selectCachedArgsForQuery(getState(), 'feed')) {
      dispatch(feedApi.util.updateQueryData('feed', arg, updateCards));
    }
    for (const arg of tradersApi.util.selectCachedArgsForQuery(getState(), 'traderItems')) {
      dispatch(tradersApi.util.updateQueryData('traderItems', arg, updateCards));
    }
    dispatch(generatedApi.util.updateQueryData('getItem', { itemId }, updateCard));
    dispatch(
      savedItemsApi.util.updateQueryData('savedItems', undefined, ({ pages }) => {
        pages.flatMap((page) => page.results).forEach((entry) => updateCard(entry.item));
      }),
    );
  };
}

/** The last write of each item that has one in flight. It resolves to the server's `saved` value. */
const lastWriteByItemId = new Map<string, Promise<boolean>>();

/**
 * Shows `saved` at once, and sends the writes of one item in order. After the last of them the
 * cache holds the server's value. Rejects if this write fails.
 */
export function setItemSaved(itemId: string, saved: boolean): AppThunk<Promise<void>> {
  const { addSavedItem, removeSavedItem } = savedItemsApi.endpoints;
  const endpoint = saved ? addSavedItem : removeSavedItem;

  return async (dispatch) => {
    dispatch(cacheSavedFlag(itemId, saved));
    const previousWrite = lastWriteByItemId.get(itemId) ?? Promise.resolve(!saved);
    const request = previousWrite.then(() =>
      dispatch(endpoint.initiate({ itemId }, { track: false })).unwrap(),
    );
    const write = request.then(
      () => saved,
      () => previousWrite,
    );
    lastWriteByItemId.set(itemId, write);

    const serverValue = await write;
    if (lastWriteByItemId.get(itemId) === write) {
      lastWriteByItemId.delete(itemId);
      // Also corrects a list that was fetched while the write was in flight.
      dispatch(cacheSavedFlag(itemId, serverValue));
    }
    await request;
  };
}

export const { useSavedItemsInfiniteQuery } = savedItemsApi;
