import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, type Reducer } from '@reduxjs/toolkit';
import { createMigrate, persistReducer } from 'redux-persist';

import { authSlice, sessionExpired, signedOut } from './authSlice';
import { celebrationSlice } from './celebrationSlice';
import { chatDraftsSlice } from './chatDraftsSlice';
import { draftOwnerSlice } from './draftOwnerSlice';
import { homeFiltersSlice } from './homeFiltersSlice';
import { itemDraftsSlice } from './itemDraftsSlice';
import { meetingsSlice } from './meetingsSlice';
import { networkSlice } from './networkSlice';
import { persistedCacheReducer } from './persistedCache';
import { pushSlice } from './pushSlice';
import { sendQueueSlice } from './sendQueueSlice';
import { settingsSlice } from './settingsSlice';

const combinedReducer = combineSlices(
  { api: persistedCacheReducer },
  authSlice,
  celebrationSlice,
  chatDraftsSlice,
  draftOwnerSlice,
  homeFiltersSlice,
  itemDraftsSlice,
  meetingsSlice,
  networkSlice,
  pushSlice,
  sendQueueSlice,
  settingsSlice,
);

export type RootState = ReturnType<typeof combinedReducer>;

/** Every other slice survives a restart. The API cache has its own storage key. */
const UNPERSISTED_SLICES: (keyof RootState)[] = ['api', 'auth', 'homeFilters', 'network'];

/** To change the shape of a persisted slice, increment this and add its step to `createMigrate`. */
const STORAGE_VERSION = 1;

/** Resets the user's slices when a session ends. The session's thunks reset the API cache. */
const resettingReducer: Reducer<RootState> = (state, action) => {
  if (state && signedOut.match(action)) {
    const { api, network, settings } = state;
    return combinedReducer({ api, network, settings }, action);
  }
  if (state && sessionExpired.match(action)) {
    const { api, network, settings, draftOwner, chatDrafts, itemDrafts, sendQueue } = state;
    return combinedReducer(
      { api, network, settings, draftOwner, chatDrafts, itemDrafts, sendQueue },
      action,
    );
  }
  return combinedReducer(state, action);
};

export const rootReducer = persistReducer(
  {
    key: 'root',
    storage: AsyncStorage,
    blacklist: UNPERSISTED_SLICES,
    version: STORAGE_VERSION,
    migrate: createMigrate({}),
    // After a read timeout, redux-persist would overwrite the stored slices with initial state.
    timeout: 0,
  },
  resettingReducer,
);
