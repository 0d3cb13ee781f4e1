import { createTestStore, type TestStore } from '@test/testStore';

import { feedApi } from './feed';
import { generatedApi } from './generated';
import { savedItemsApi, setItemSaved } from './savedItems';
import { tradersApi } from './traders';

const CARD = { id: 'camera', saved: false };
const SAVED_ITEM_PATH = '/me/saved-items/camera';
const { feed } = feedApi.endpoints;
const { traderItems } = tradersApi.endpoints;
const { savedItems } = savedItemsApi.endpoints;
const { getItem } = generatedApi.endpoints;

async function createStoreWithCachedItem() {
  const testStore = createTestStore();
  const { store, server } = testStore;
  server.onGet('/items/camera').reply(200, CARD);
  server.onGet('/me/saved-items').reply(200, { results: [{ item: CARD }], nextCursor: null });
  server.onGet().reply(200, { results: [CARD], nextCursor: null });
  await Promise.all([
    store.dispatch(feed.initiate({})),
    store.dispatch(feed.initiate({ mode: 'auction' })),
    store.dispatch(traderItems.initiate({ userId: 'elif' })),
    store.dispatch(getItem.initiate({ itemId: 'camera' })),
    store.dispatch(savedItems.initiate(undefined)),
  ]);
  return testStore;
}

function selectDetailFlag({ store }: TestStore) {
  return getItem.select({ itemId: 'camera' })(store.getState()).data?.saved;
}

test('every cached copy is saved before the server answers', async () => {
  const testStore = await createStoreWithCachedItem();
  testStore.server.onPut(SAVED_ITEM_PATH).reply(204, '');

  const write = testStore.store.dispatch(setItemSaved('camera', true));

  const state = testStore.store.getState();
  expect([
    feed.select({})(state).data?.pages[0]?.results[0]?.saved,
    feed.select({ mode: 'auction' })(state).data?.pages[0]?.results[0]?.saved,
    traderItems.select({ userId: 'elif' })(state).data?.pages[0]?.results[0]?.saved,
    savedItems.select(undefined)(state).data?.pages[0]?.results[0]?.item?.saved,
    selectDetailFlag(testStore),
  ]).toEqual([true, true, true, true, true]);
  await write;
});

test('a failed write rejects', async () => {
  const { store, server } = await createStoreWithCachedItem();
  server.onPut(SAVED_ITEM_PATH).networkError();

  const write = store.dispatch(setItemSaved('camera', true));

  await expect(write).rejects.toMatchObject({ code: 'network_error' });
});

test('a failed write restores the flag', async () => {
  const testStore = await createStoreWithCachedItem();
  testStore.server.onPut(SAVED_ITEM_PATH).networkError();

  await Promise.allSettled([testStore.store.dispatch(setItemSaved('camera', true))]);

  expect(selectDetailFlag(testStore)).toBe(false);
});

test('two failed writes restore the flag from before the first', async () => {
  const testStore = await createStoreWithCachedItem();
  testStore.server.onAny(SAVED_ITEM_PATH).networkError();

  await Promise.allSettled([
    testStore.store.dispatch(setItemSaved('camera', true)),
    testStore.store.dispatch(setItemSaved('camera', false)),
  ]);

  expect(selectDetailFlag(testStore)).toBe(false);
});

test('a second write is sent after the first is answered', async () => {
  const { store, server } = await createStoreWithCachedItem();
  const events: string[] = [];
  server.onAny(SAVED_ITEM_PATH).reply(async ({ method }) => {
    events.push(`${method} received`);
    await new Promise((resolve) => setTimeout(resolve));
    events.push(`${method} answered`);
    return [204, ''];
  });

  await Promise.all([
    store.dispatch(setItemSaved('camera', true)),
    store.dispatch(setItemSaved('camera', false)),
  ]);

  expect(events).toEqual(['put received', 'put answered', 'delete received', 'delete answered']);
});
