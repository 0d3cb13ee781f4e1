import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineSlices, type Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';

import { authSlice, signedOut } from './authSlice';
import { celebrationSlice } from './celebrationSlice';
import { chatDraftsSlice } from './chatDraftsSlice';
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

/** Resets every slice on sign-out, except the device's state. `clearSession` resets the API cache. */
const resettingReducer: Reducer<RootState> = (state, action) => {
  if (state && signedOut.match(action)) {
    const { api, network, settings } = state;
    return combinedReducer({ api, network, settings }, action);
  }
  return combinedReducer(state, action);
};

export const rootReducer = persistReducer(
  // After a read timeout, redux-persist would overwrite the stored slices with initial state.
  { key: 'root', storage: AsyncStorage, blacklist: UNPERSISTED_SLICES, timeout: 0 },
  resettingReducer,
);
