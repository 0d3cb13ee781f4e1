import { isAxiosError } from 'axios';

import type { ErrorCode, ErrorResponse } from './generated';

export interface ApiError {
  /** Null when no response arrived. */
  status: number | null;
  code: ErrorCode | 'network_error';
  fields?: ErrorResponse['fields'];
  retryAfterSeconds?: number;
}

const NETWORK_ERROR: ApiError = { status: null, code: 'network_error' };

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'status' in error && 'code' in error;
}

/** Converts an axios failure to a serializable `ApiError`, and rethrows any other `error`. */
export function toApiError(error: unknown): ApiError {
  if (!isAxiosError<Partial<ErrorResponse> | null>(error)) {
    throw error;
  }
  if (!error.response) {
    return NETWORK_ERROR;
  }
  const { status, data, headers } = error.response;
  return {
    status,
    // A proxy's response and the body size limit's 413 carry no `code`.
    code: data?.code ?? (status === 413 ? 'body_too_large' : 'service_unavailable'),
    fields: data?.fields,
    retryAfterSeconds: Number(headers['retry-after']) || undefined,
  };
}
