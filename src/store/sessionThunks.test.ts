import AsyncStorage from '@react-native-async-storage/async-storage';

import { accountApi } from '@/api/account';
import { getLatestSocket } from '@test/fakeSocket';
import { createFakeAdapters, createTestStore, TOKENS, type TestStore } from '@test/testStore';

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

test('an offline launch stays signed in and keeps the cached data', async () => {
  const app = await restartApp(await launchSignedInApp());
  app.server.onAny().networkError();

  await app.store.dispatch(getMe.initiate());

  expect(app.store.getState().auth.status).toBe('signedIn');
  expect(getCachedUser(app)).toEqual(USER);
});

test('a launch revalidates a cached query once', async () => {
  const { store, server } = await restartApp(await launchSignedInApp());
  server.onGet('/me').reply(200, USER);

  await store.dispatch(getMe.initiate());
  await store.dispatch(getMe.initiate());

  expect(server.history.get).toHaveLength(1);
});

test('tokens that survived an iOS uninstall are deleted and sign-in is shown', async () => {
  const { store, adapters } = await launchApp(createFakeAdapters(TOKENS));

  expect(store.getState().auth.status).toBe('signedOut');
  expect(await adapters.tokenStorage.readTokens()).toBeNull();
});

test('the persisted store holds no token', async () => {
  expect(await readAllStoredValues(await launchSignedInApp())).not.toMatch(/access-1|refresh-1/);
});

test('sign-out removes the tokens and the persisted cache, also offline', async () => {
  const app = await launchSignedInApp();
  expect(await readAllStoredValues(app)).toContain('Deniz');
  app.server.onPost('/auth/logout').networkError();

  await app.store.dispatch(signOut());

  expect(await app.adapters.tokenStorage.readTokens()).toBeNull();
  expect(await readAllStoredValues(app)).not.toContain('Deniz');
});

test('sign-out sends the refresh token to the server', async () => {
  const { store, server } = await launchSignedInApp();

  await store.dispatch(signOut());

  expect(server.history.post).toMatchObject([
    { url: '/auth/logout', data: '{"refreshToken":"refresh-1"}' },
  ]);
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

test('a user:update event replaces the cached user', async () => {
  const app = await launchSignedInApp();

  getLatestSocket().receiveEvent('user:update', { ...USER, secureTrader: true });

  expect(getCachedUser(app)).toEqual({ ...USER, secureTrader: true });
});
