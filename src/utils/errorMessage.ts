import type { ApiError } from '@/api/errors';
import { i18n } from '@/i18n';
import { errors } from '@/i18n/en/errors';

function hasKnownErrorCode(error: unknown): error is ApiError {
  return (
    typeof error === 'object' && error !== null && 'code' in error && String(error.code) in errors
  );
}

/** Translates a query or mutation error. An unknown `code` gets the generic message. */
export function getErrorMessage(error: unknown): string {
  if (!hasKnownErrorCode(error)) {
    return i18n.t('common.unexpectedError');
  }
  const message = i18n.t(`errors.${error.code}`);
  if (!error.retryAfterSeconds) {
    return message;
  }
  return `${message} ${i18n.t('common.retryInMinutes', { count: Math.ceil(error.retryAfterSeconds / 60) })}`;
}
