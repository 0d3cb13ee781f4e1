import {
  createMatch,
  createMessage,
  createMessages,
  MATCH_ID,
  MATCH_PATH,
  MESSAGES_PATH,
  serveMessages,
} from '@test/chatFixtures';
import { getLatestSocket } from '@test/fakeSocket';
import { createSignedInStore, type TestStore, TOKENS } from '@test/testStore';
import { waitFor } from '@testing-library/react-native';

import { selectPersistedQueries } from '@/store/persistedCache';

import { chatHistoryApi } from './chatHistory';
import type { MessageResponse } from './generated';
import { cacheMatch, CHAT_QUERY_OPTIONS, matchesApi } from './matches';

const { getChatHistory } = chatHistoryApi.endpoints;

function subscribeToHistory({ store }: TestStore) {
  return store.dispatch(
    getChatHistory.initiate(MATCH_ID, { subscriptionOptions: CHAT_QUERY_OPTIONS }),
  );
}

async function openChat(storedMessages: MessageResponse[]) {
  const app = await createSignedInStore();
  serveMessages(app, storedMessages);
  const subscription = subscribeToHistory(app);
  await subscription;
  app.server.resetHistory();
  return { ...app, subscription };
}

function getCachedMessages({ store }: TestStore) {
  return getChatHistory.select(MATCH_ID)(store.getState()).data;
}

function getCachedMatch({ store }: TestStore) {
  return matchesApi.endpoints.getMatch.select({ matchId: MATCH_ID })(store.getState()).data;
}

function getRequestedSequences({ server }: TestStore) {
  return server.history.get.map(({ params }) => params.afterSequence);
}

test('the first fetch gets only the newest page', async () => {
  const app = await openChat(createMessages(1, 120));
  expect(getCachedMessages(app)).toEqual(createMessages(71, 120));
});

test('a reconnect fetches exactly the missed messages, over several pages', async () => {
  const storedMessages = createMessages(1, 3);
  const app = await openChat(storedMessages);

  storedMessages.push(...createMessages(4, 60));
  getLatestSocket().connect();

  await waitFor(() => expect(getCachedMessages(app)).toEqual(storedMessages));
  expect(getRequestedSequences(app)).toEqual([3, 53]);
});

test('a refetch starts at a gap, not at the newest message', async () => {
  const storedMessages = createMessages(1, 3);
  const app = await openChat(storedMessages);
  storedMessages.push(...createMessages(4, 6));
  getLatestSocket().receiveEvent('message:new', createMessage(6));

  await app.subscription.refetch();

  expect(getCachedMessages(app)).toEqual(storedMessages);
});

test('two messages that arrive while the token is expired are cached in order', async () => {
  const storedMessages = createMessages(1, 1);
  const app = await openChat(storedMessages);
  app.server.onPost('/auth/refresh').reply(200, { accessToken: 'access-2', refreshToken: 'r-2' });
  const socket = getLatestSocket();

  socket.refusedTokens.add(TOKENS.accessToken);
  socket.disconnect('io server disconnect');
  storedMessages.push(...createMessages(2, 3));

  await waitFor(() => expect(getCachedMessages(app)).toEqual(createMessages(1, 3)));
  expect(socket.handshakeTokens).toEqual([TOKENS.accessToken, 'access-2']);
});

test('a message that arrives during the first fetch is kept', async () => {
  const app = await createSignedInStore();
  app.server.onGet(MESSAGES_PATH).reply(() => {
    getLatestSocket().receiveEvent('message:new', createMessage(2));
    return [200, { results: [createMessage(1)], nextCursor: null }];
  });

  await subscribeToHistory(app);

  await waitFor(() => expect(getCachedMessages(app)).toEqual(createMessages(1, 2)));
});

test('a message in a chat that was never opened caches that chat', async () => {
  const app = await createSignedInStore();
  serveMessages(app, createMessages(1, 2));
  app.server.onGet(MATCH_PATH).reply(200, createMatch());

  getLatestSocket().receiveEvent('message:new', createMessage(2));

  await waitFor(() => expect(getCachedMessages(app)).toEqual(createMessages(1, 2)));
  expect(getCachedMatch(app)).toEqual(createMatch());
});

test('a resync keeps the offline copy of a closed chat', async () => {
  const app = await openChat(createMessages(1, 2));
  app.store.dispatch(cacheMatch(createMatch()));
  app.subscription.unsubscribe();

  getLatestSocket().receiveEvent('resync', {});

  expect(getCachedMessages(app)).toEqual(createMessages(1, 2));
  expect(getCachedMatch(app)).toEqual(createMatch());
});

test('only the newest 50 messages of a chat are persisted', async () => {
  const app = await openChat(createMessages(1, 50));
  getLatestSocket().receiveEvent('message:new', createMessage(51));

  const persistedQueries = selectPersistedQueries(app.store.getState().api.queries);

  expect(Object.values(persistedQueries)).toMatchObject([{ data: createMessages(2, 51) }]);
});
