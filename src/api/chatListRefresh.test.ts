import { createMatch, createMessage } from '@test/chatFixtures';
import { getLatestSocket } from '@test/fakeSocket';
import { createSignedInStore } from '@test/testStore';

import { CHAT_LIST_REFRESH_DELAY_MS } from './chatListRefresh';
import { inboxApi } from './inbox';

const LIST_PATHS = ['/chats', '/me/inbox'];

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

async function subscribeToLists() {
  const { store, server } = await createSignedInStore();
  server.onGet().reply(200, { results: [], nextCursor: null });
  await store.dispatch(inboxApi.endpoints.chats.initiate());
  await store.dispatch(inboxApi.endpoints.getInbox.initiate());
  server.resetHistory();
  const countRequests = (path: string) =>
    server.history.get.filter(({ url }) => url === path).length;
  return { countRequests };
}

function waitForRefresh() {
  return jest.advanceTimersByTimeAsync(2 * CHAT_LIST_REFRESH_DELAY_MS);
}

test('a message and its read receipt cause one request for each list', async () => {
  const { countRequests } = await subscribeToLists();

  getLatestSocket().receiveEvent('message:new', createMessage(1));
  await jest.advanceTimersByTimeAsync(100);
  getLatestSocket().receiveEvent('match:update', createMatch());
  await waitForRefresh();

  expect(LIST_PATHS.map(countRequests)).toEqual([1, 1]);
});

test('an event after a refresh causes another refresh', async () => {
  const { countRequests } = await subscribeToLists();
  getLatestSocket().receiveEvent('message:new', createMessage(1));
  await waitForRefresh();

  getLatestSocket().receiveEvent('match:update', createMatch());
  await waitForRefresh();

  expect(LIST_PATHS.map(countRequests)).toEqual([2, 2]);
});
