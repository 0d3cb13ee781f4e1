import { createMatch, MATCH_ID } from '@test/chatFixtures';
import { getLatestSocket } from '@test/fakeSocket';
import { createSignedInStore } from '@test/testStore';

import { accountApi } from './account';
import { matchesApi } from './matches';

test('a user:update event replaces the cached user', async () => {
  const { store, server } = await createSignedInStore();
  const { getMe } = accountApi.endpoints;
  server.onGet('/me').reply(200, { id: 'user-1', secureTrader: false });
  await store.dispatch(getMe.initiate());

  getLatestSocket().receiveEvent('user:update', { id: 'user-1', secureTrader: true });

  expect(getMe.select()(store.getState()).data).toEqual({ id: 'user-1', secureTrader: true });
});

test('an older revision of a match does not replace a newer one', async () => {
  const { store } = await createSignedInStore();
  const selectMatch = matchesApi.endpoints.getMatch.select({ matchId: MATCH_ID });

  getLatestSocket().receiveEvent('match:update', createMatch({ revision: 5, priceVersion: 2 }));
  getLatestSocket().receiveEvent('match:update', createMatch({ revision: 4, priceVersion: 1 }));

  expect(selectMatch(store.getState()).data?.priceVersion).toBe(2);
});

test.each([
  { senderId: 'user-1', expectedTitles: ['Offered', 'Target'] },
  { senderId: 'user-2', expectedTitles: ['Target', 'Offered'] },
])(
  'a match from a request by $senderId names the item of user-1 first',
  async ({ senderId, expectedTitles }) => {
    const { store, server } = await createSignedInStore();
    server.onGet('/me').reply(200, { id: 'user-1' });
    await store.dispatch(accountApi.endpoints.getMe.initiate());

    getLatestSocket().receiveEvent('request:update', {
      matchId: MATCH_ID,
      fromUser: { id: senderId },
      offeredItem: { id: 'item-1', title: 'Offered' },
      targetItem: { id: 'item-2', title: 'Target' },
    });

    expect(store.getState().celebration.visibleMatch?.itemTitles).toEqual(expectedTitles);
  },
);

test('an unknown event changes nothing', async () => {
  const { store } = await createSignedInStore();
  const previousState = store.getState();

  getLatestSocket().receiveEvent('added:in-a-later-release', {});

  expect(store.getState()).toBe(previousState);
});
