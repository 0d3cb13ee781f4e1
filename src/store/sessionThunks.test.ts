import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { accountApi } from '@/api/account';
import { matchesApi } from '@/api/matches';
import { createMatch, MATCH_ID, MATCH_PATH } from '@test/chatFixtures';
import { createFakeAdapters, createTestStore, TOKENS, type TestStore } from '@test/testStore';

import { chatDraftChanged } from './chatDraftsSlice';
import { connectivityChanged } from './networkSlice';
import { restoreSession, signIn, signOut } from './sessionThunks';
import { themeChanged } from './settingsSlice';

const USER = { id: 'user-1', displayName: 'Deniz' };
const { getMe } = accountApi.endpoints;

async function launchApp(adapters = createFakeAdapters()) {
  const app = createTestStore(adapters);
  await app.rehydration;
  await app.store.dispatch(restoreSession());
  return app;
}

async function launchSignedInApp() {
  const app = await launchApp();
  app.server.onGet('/me').reply(200, USER);
  await app.store.dispatch(signIn(TOKENS));
  await app.store.dispatch(getMe.initiate());
  return app;
}

async function restartApp({ persistor, adapters }: TestStore) {
  await persistor.flush();
  return launchApp(adapters);
}

async function readAllStoredValues({ persistor }: TestStore) {
  await persistor.flush();
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

function getCachedUser({ store }: TestStore) {
  return getMe.select()(store.getState()).data;
}

async function expireSessionWithDraft() {
  const app = await launchSignedInApp();
  app.store.dispatch(chatDraftChanged({ matchId: 'match-1', text: 'Merhaba' }));
  app.server.reset();
  app.server.onAny().reply(401);
  await app.store.dispatch(getMe.initiate(undefined, { forceRefetch: true }));
  return restartApp(app);
}

async function launchOffline() {
  const app = await restartApp(await launchSignedInApp());
  app.server.onAny().networkError();
  await app.store.dispatch(getMe.initiate());
  return app;
}

async function signOutOffline() {
  const app = await launchSignedInApp();
  app.server.onPost('/auth/logout').networkErrorOnce();
  await app.store.dispatch(signOut());
  return app;
}

test('an offline launch stays signed in', async () => {
  const { store } = await launchOffline();

  expect(store.getState().auth.status).toBe('signedIn');
});

test('an offline launch keeps the cached data', async () => {
  expect(getCachedUser(await launchOffline())).toEqual(USER);
});

test('a launch revalidates a cached query once', async () => {
  const { store, server } = await restartApp(await launchSignedInApp());
  server.onGet('/me').reply(200, USER);

  await store.dispatch(getMe.initiate());
  await store.dispatch(getMe.initiate());

  expect(server.history.get).toHaveLength(1);
});

test('tokens that survived an iOS uninstall do not resume the session', async () => {
  const { store } = await launchApp(createFakeAdapters(TOKENS));

  expect(store.getState().auth.status).toBe('signedOut');
});

test('tokens that survived an iOS uninstall are deleted', async () => {
  const { adapters } = await launchApp(createFakeAdapters(TOKENS));

  expect(await adapters.tokenStorage.readTokens()).toBeNull();
});

test('the persisted store holds no token', async () => {
  expect(await readAllStoredValues(await launchSignedInApp())).not.toMatch(/access-1|refresh-1/);
});

test('an offline sign-out deletes the tokens', async () => {
  const { adapters } = await signOutOffline();

  expect(await adapters.tokenStorage.readTokens()).toBeNull();
});

test('an offline sign-out deletes the persisted cache', async () => {
  const app = await launchSignedInApp();
  expect(await readAllStoredValues(app)).toContain('Deniz');
  app.server.onPost('/auth/logout').networkError();

  await app.store.dispatch(signOut());

  expect(await readAllStoredValues(app)).not.toContain('Deniz');
});

test('sign-out sends the refresh token to the server', async () => {
  const { store, server } = await launchSignedInApp();

  await store.dispatch(signOut());

  expect(server.history.post).toMatchObject([
    { url: '/auth/logout', data: '{"refreshToken":"refresh-1"}' },
  ]);
});

test('an offline sign-out reaches the server when the connection returns', async () => {
  const { store, server } = await signOutOffline();
  server.resetHistory();

  store.dispatch(connectivityChanged(true));

  await waitFor(() => expect(server.history.post).toMatchObject([{ url: '/auth/logout' }]));
});

test('settings survive sign-out and a restart', async () => {
  const app = await launchSignedInApp();
  app.store.dispatch(themeChanged('dark'));

  await app.store.dispatch(signOut());

  expect((await restartApp(app)).store.getState().settings.theme).toBe('dark');
});

test('a refused refresh token signs the user out', async () => {
  const { store, server } = await launchSignedInApp();
  server.reset();
  server.onAny().reply(401);

  await store.dispatch(getMe.initiate(undefined, { forceRefetch: true }));

  expect(store.getState().auth.status).toBe('signedOut');
});

test('the drafts of an expired session return to the same user', async () => {
  const { store, server, adapters } = await expireSessionWithDraft();
  server.onGet('/me').reply(200, USER);

  await store.dispatch(signIn(TOKENS));

  expect(store.getState().chatDrafts).toEqual({ 'match-1': 'Merhaba' });
  expect(adapters.draftPhotos.deleteAllPhotos).not.toHaveBeenCalled();
});

test('the drafts of an expired session are deleted when another user signs in', async () => {
  const { store, server, adapters } = await expireSessionWithDraft();
  server.onGet('/me').reply(200, { id: 'user-2' });

  await store.dispatch(signIn(TOKENS));

  expect(store.getState().chatDrafts).toEqual({});
  expect(adapters.draftPhotos.deleteAllPhotos).toHaveBeenCalled();
});

test('sign-out deletes the chat drafts', async () => {
  const app = await launchSignedInApp();
  app.store.dispatch(chatDraftChanged({ matchId: 'match-1', text: 'Merhaba' }));

  await app.store.dispatch(signOut());

  expect(await readAllStoredValues(app)).not.toContain('Merhaba');
});

test('sign-out deletes the cached files', async () => {
  const { store, adapters } = await launchSignedInApp();

  await store.dispatch(signOut());

  expect(adapters.deleteCachedFiles).toHaveBeenCalled();
});

test('sign-out reaches the server although clearing the notifications fails', async () => {
  const { store, server, adapters } = await launchSignedInApp();
  jest.mocked(adapters.notifications.clearNotifications).mockRejectedValue(new Error('Failed'));

  await store.dispatch(signOut());

  expect(server.history.post).toMatchObject([{ url: '/auth/logout' }]);
});

test('tokens that sign-out failed to delete do not resume the session', async () => {
  const app = await launchSignedInApp();
  jest.spyOn(app.adapters.tokenStorage, 'deleteTokens').mockRejectedValue(new Error('Failed'));

  await app.store.dispatch(signOut());

  expect((await restartApp(app)).store.getState().auth.status).toBe('signedOut');
});

test('a response that arrives after sign-out is not cached', async () => {
  const app = await launchSignedInApp();
  app.server.onPut(`${MATCH_PATH}/price`).reply(async () => {
    await app.store.dispatch(signOut());
    return [200, createMatch()];
  });

  await app.store.dispatch(
    matchesApi.endpoints.setPrice.initiate({ matchId: MATCH_ID, priceChange: { price: 100 } }),
  );

  expect(await readAllStoredValues(app)).not.toContain('Elif');
});

test('a cache of another version is discarded at launch', async () => {
  const { persistor, adapters } = await launchSignedInApp();
  await persistor.flush();
  const storedCache = JSON.parse(String(await AsyncStorage.getItem('persist:apiCache')));
  const outdatedCache = { ...storedCache, _persist: JSON.stringify({ version: 0 }) };
  await AsyncStorage.setItem('persist:apiCache', JSON.stringify(outdatedCache));

  expect(getCachedUser(await launchApp(adapters))).toBeUndefined();
});
