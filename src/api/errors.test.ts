import { AxiosError, type AxiosResponse } from 'axios';

import { toApiError } from './errors';

function createHttpError(response?: Partial<AxiosResponse>) {
  const fullResponse = response && ({ headers: {}, ...response } as AxiosResponse);
  return new AxiosError('Request failed', undefined, undefined, undefined, fullResponse);
}

test('a failure without a response is a network error', () => {
  expect(toApiError(createHttpError())).toEqual({ status: null, code: 'network_error' });
});

test('a refusal keeps its code and Retry-After', () => {
  const response = {
    status: 429,
    data: { code: 'identifier_locked' },
    headers: { 'retry-after': '900' },
  };

  expect(toApiError(createHttpError(response))).toEqual({
    status: 429,
    code: 'identifier_locked',
    retryAfterSeconds: 900,
  });
});

test.each([
  [413, 'body_too_large'],
  [502, 'service_unavailable'],
])('a plain-text %i gets the code %s', (status, code) => {
  expect(toApiError(createHttpError({ status, data: 'Plain text' }))).toEqual({ status, code });
});
