import { configureStore } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';

import type { Adapters } from '@/adapters/types';
import { baseApi } from '@/api/baseApi';
import type { Services } from '@/api/services';
import { Session } from '@/api/session';
import { SocketConnection } from '@/api/socketConnection';
import { handleSocketEvent } from '@/api/socketEvents';

import { createListeners } from './listeners';
import { rootReducer } from './rootReducer';
import { expireSession } from './sessionThunks';

export function createStore(adapters: Adapters, httpClient: AxiosInstance) {
  const session = new Session(httpClient, adapters.tokenStorage, (): void => {
    store.dispatch(expireSession()).catch(adapters.reportError);
  });
  const socketConnection = new SocketConnection(session, (name, payload): void => {
    store.dispatch(handleSocketEvent(name, payload));
  });
  const services: Services = { adapters, session, socketConnection };

  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks traverse the whole API cache on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware, createListeners()),
  });
  return store;
}
