import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { createTransform, persistReducer, type PersistedState } from 'redux-persist';

import { baseApi, CACHE_PERSIST_KEY, type CacheState } from '@/api/baseApi';

type Queries = CacheState['queries'];

/** Increment this when a release cannot render the responses that an earlier one stored. */
const CACHE_VERSION = 1;
const WRITE_INTERVAL_MS = 500;
// Android cannot read a stored value over 2 MB, and escaping and UTF-8 enlarge the JSON.
const MAX_PERSISTED_CHARACTERS = 1_000_000;
const MAX_PERSISTED_MESSAGES = 50;

/** What offline use needs, from lowest to highest priority. Any other endpoint ranks below. */
const ENDPOINT_NAMES_BY_PRIORITY = [
  ['getChatHistory'],
  ['getMatch', 'feed', 'ownItems', 'tradeRequests'],
  ['listCategories', 'listCities', 'countOwnItems', 'chats', 'getInbox'],
  ['getMe'],
];

function getPriority(entry: Queries[string]): number {
  return ENDPOINT_NAMES_BY_PRIORITY.findIndex((names) => names.includes(entry?.endpointName ?? ''));
}

function compareEntries(first: Queries[string], second: Queries[string]): number {
  return (
    getPriority(second) - getPriority(first) ||
    (second?.fulfilledTimeStamp ?? 0) - (first?.fulfilledTimeStamp ?? 0)
  );
}

/** Keeps the newest messages of a chat, and the first page of a paged list. */
function truncateData(endpointName: string | undefined, data: unknown): unknown {
  if (endpointName === 'getChatHistory' && Array.isArray(data)) {
    return data.slice(-MAX_PERSISTED_MESSAGES);
  }
  if (typeof data === 'object' && data !== null && 'pages' in data && Array.isArray(data.pages)) {
    return { pages: data.pages.slice(0, 1), pageParams: [null] };
  }
  return data;
}

/** Selects the entries to persist, up to the limit: by priority, then most recently fetched first. */
export function selectPersistedQueries(queries: Queries): Queries {
  const entries = Object.entries(queries).sort(([, a], [, b]) => compareEntries(a, b));

  const persistedQueries: Queries = {};
  let remainingCharacters = MAX_PERSISTED_CHARACTERS;
  for (const [cacheKey, entry] of entries) {
    if (entry?.data === undefined) {
      continue;
    }
    const persistedEntry = {
      ...entry,
      data: truncateData(entry.endpointName, entry.data),
      status: QueryStatus.fulfilled,
      error: undefined,
      // Marks the entry as stale, so that its first subscriber after a launch refetches it.
      fulfilledTimeStamp: 1,
    } as Queries[string];
    const characterCount = JSON.stringify(persistedEntry).length;
    if (characterCount <= remainingCharacters) {
      persistedQueries[cacheKey] = persistedEntry;
      remainingCharacters -= characterCount;
    }
  }
  return persistedQueries;
}

function discardOtherVersion(state: PersistedState): Promise<PersistedState> {
  return Promise.resolve(state?._persist.version === CACHE_VERSION ? state : undefined);
}

export const persistedCacheReducer = persistReducer(
  {
    key: CACHE_PERSIST_KEY,
    storage: AsyncStorage,
    version: CACHE_VERSION,
    migrate: discardOtherVersion,
    whitelist: ['queries', 'provided'],
    transforms: [createTransform(selectPersistedQueries, null, { whitelist: ['queries'] })],
    throttle: WRITE_INTERVAL_MS,
    timeout: 0,
    // RTK Query merges the stored entries itself, through `extractRehydrationInfo`.
    stateReconciler: false,
  },
  baseApi.reducer,
) as unknown as typeof baseApi.reducer;
