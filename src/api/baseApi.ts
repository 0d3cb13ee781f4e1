import type { UnknownAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn, type CombinedState } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import { REHYDRATE } from 'redux-persist';

import { toApiError, type ApiError } from './errors';
import type { Services } from './services';
import { TAG_TYPES, type TagType } from './tags';

export const CACHE_PERSIST_KEY = 'apiCache';
const STALE_AFTER_SECONDS = 60;
const KEEP_UNUSED_DATA_SECONDS = 24 * 60 * 60;

export interface ApiRequest extends Pick<
  AxiosRequestConfig,
  'method' | 'timeout' | 'onUploadProgress'
> {
  url: string;
  params?: object;
  body?: unknown;
}

export type ApiBaseQuery = BaseQueryFn<ApiRequest, unknown, ApiError>;
export type CacheState = CombinedState<Record<never, never>, TagType, 'api'>;

const sendApiRequest: ApiBaseQuery = async ({ body, ...config }, { extra, signal, type }) => {
  const { session, socketConnection } = extra as Services;
  if (type === 'query') {
    await socketConnection.waitForFirstAttempt();
  }
  try {
    return { data: await session.sendRequest({ ...config, data: body, signal }) };
  } catch (error) {
    return { error: toApiError(error) };
  }
};

function extractPersistedCache(action: UnknownAction): CacheState | undefined {
  if (action.type === REHYDRATE && action.key === CACHE_PERSIST_KEY && action.payload) {
    return { ...(action.payload as CacheState), mutations: {} };
  }
  return undefined;
}

/** `generated.ts` injects the endpoints, and each feature's file in this directory adds tags. */
export const baseApi = createApi({
  baseQuery: sendApiRequest,
  tagTypes: TAG_TYPES,
  refetchOnMountOrArgChange: STALE_AFTER_SECONDS,
  keepUnusedDataFor: KEEP_UNUSED_DATA_SECONDS,
  extractRehydrationInfo: extractPersistedCache,
  endpoints: () => ({}),
});
