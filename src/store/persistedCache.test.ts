import { chatHistoryApi } from '@/api/chatHistory';
import { createMessages, MATCH_ID } from '@test/chatFixtures';
import { createSignedInStore } from '@test/testStore';

import { selectPersistedQueries } from './persistedCache';

test('browsing more items than the stored cache holds does not evict a chat', async () => {
  const { store, server } = await createSignedInStore();
  const { getItem } = chatHistoryApi.endpoints;
  await store.dispatch(
    chatHistoryApi.util.upsertQueryData('getChatHistory', MATCH_ID, createMessages(1, 50)),
  );
  server.onGet(/^\/items\//).reply(200, { description: 'x'.repeat(5_000) });

  for (let index = 0; index < 200; index += 1) {
    await store.dispatch(getItem.initiate({ itemId: `item-${index}` }));
  }

  const entries = Object.values(selectPersistedQueries(store.getState().api.queries));
  expect(entries.length).toBeLessThan(200);
  expect(entries).toContainEqual(expect.objectContaining({ endpointName: 'getChatHistory' }));
});
