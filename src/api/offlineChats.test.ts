import { waitFor } from '@testing-library/react-native';

import {
  createMatch,
  createMessages,
  MATCH_ID,
  MESSAGES_PATH,
  serveMessages,
} from '@test/chatFixtures';
import { createSignedInStore, type TestStore } from '@test/testStore';

import { chatHistoryApi } from './chatHistory';
import { inboxApi } from './inbox';
import { matchesApi } from './matches';

const selectHistory = chatHistoryApi.endpoints.getChatHistory.select(MATCH_ID);

/** Fetches a chat list whose only chat has `messageCount` messages, and waits for its history. */
async function fetchChats(app: TestStore, messageCount: number) {
  const match = createMatch({ lastSequence: messageCount });
  app.server.onGet('/chats').reply(200, { results: [{ match }], nextCursor: null });
  serveMessages(app, createMessages(1, messageCount));
  await app.store.dispatch(inboxApi.endpoints.chats.initiate(undefined, { forceRefetch: true }));
  await waitFor(() => expect(selectHistory(app.store.getState()).isSuccess).toBe(true));
  return match;
}

test('a listed chat that was never opened has its match cached', async () => {
  const app = await createSignedInStore();

  const match = await fetchChats(app, 2);

  const selectMatch = matchesApi.endpoints.getMatch.select({ matchId: MATCH_ID });
  expect(selectMatch(app.store.getState()).data).toEqual(match);
});

test('a listed chat gets the messages that its cached history lacks', async () => {
  const app = await createSignedInStore();
  await fetchChats(app, 2);

  await fetchChats(app, 5);

  expect(selectHistory(app.store.getState()).data).toEqual(createMessages(1, 5));
});

test('a complete history is not fetched again', async () => {
  const app = await createSignedInStore();
  await fetchChats(app, 2);

  await fetchChats(app, 2);

  expect(app.server.history.get.filter(({ url }) => url === MESSAGES_PATH)).toHaveLength(1);
});
