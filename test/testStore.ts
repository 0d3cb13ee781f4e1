import { cleanup as unmountComponents } from '@testing-library/react-native';
import MockAdapter from 'axios-mock-adapter';
import { persistStore } from 'redux-persist';

import type { Adapters, Tokens } from '@/adapters/types';
import { baseApi } from '@/api/baseApi';
import { createHttpClient } from '@/api/session';
import { createStore } from '@/store/createStore';
import { signIn } from '@/store/sessionThunks';

export const TOKENS: Tokens = { accessToken: 'access-1', refreshToken: 'refresh-1' };

export function createFakeAdapters(initialTokens: Tokens | null = null): Adapters {
  let storedTokens = initialTokens;
  const createAsyncMock = <Result>(result?: Result) => jest.fn().mockResolvedValue(result);
  const writeTokens = (tokens: Tokens | null) => {
    storedTokens = tokens;
    return Promise.resolve();
  };
  return {
    tokenStorage: {
      readTokens: () => Promise.resolve(storedTokens),
      writeTokens,
      deleteTokens: () => writeTokens(null),
    },
    PinMap: null,
    dateTimePicker: { presentation: 'inline', Picker: () => null },
    optionPicker: { presentation: 'inline', Picker: () => null },
    appendFilePart: createAsyncMock(),
    draftPhotos: {
      savePhoto: createAsyncMock(),
      getPhotoUri: (fileName) => `file:///draft-photos/${fileName}`,
      deletePhoto: jest.fn(),
      deleteAllPhotos: jest.fn(),
    },
    requestPhotoPermission: createAsyncMock(true),
    notifications: {
      getPermission: createAsyncMock('undetermined'),
      requestPermission: createAsyncMock('granted'),
      getPushToken: createAsyncMock(null),
      scheduleReminder: createAsyncMock(),
      cancelReminder: createAsyncMock(),
      clearNotifications: createAsyncMock(),
      subscribeToTaps: jest.fn(() => jest.fn()),
    },
    addCalendarEvent: createAsyncMock(),
    shareFile: createAsyncMock(),
    deleteCachedFiles: createAsyncMock(),
    reportError: jest.fn(),
  };
}

const cleanups: (() => Promise<void>)[] = [];

afterEach(async () => {
  unmountComponents();
  await Promise.all(cleanups.splice(0).map((cleanUp) => cleanUp()));
});

/** Creates the real store over a mocked HTTP `server`. A second store in one test is a restart. */
export function createTestStore(adapters = createFakeAdapters()) {
  const httpClient = createHttpClient();
  const server = new MockAdapter(httpClient);
  const store = createStore(adapters, httpClient);
  let resolveRehydration = () => {};
  const rehydration = new Promise<void>((resolve) => (resolveRehydration = resolve));
  const persistor = persistStore(store, null, resolveRehydration);

  cleanups.push(async () => {
    await rehydration;
    persistor.pause();
    await persistor.flush();
    // Clears the cache expiry timers, which would keep Jest from exiting.
    store.dispatch(baseApi.util.resetApiState());
  });
  return { store, server, adapters, persistor, rehydration };
}

export async function createSignedInStore() {
  const testStore = createTestStore();
  await testStore.rehydration;
  await testStore.store.dispatch(signIn(TOKENS));
  return testStore;
}

export type TestStore = ReturnType<typeof createTestStore>;
