import { getErrorMessage } from './errorMessage';

test('a known code is translated', () => {
  expect(getErrorMessage({ status: null, code: 'network_error' })).toMatch(/Check your connection/);
});

test('retryAfterSeconds is rounded up to minutes', () => {
  const error = { status: 429, code: 'identifier_locked', retryAfterSeconds: 841 };
  expect(getErrorMessage(error)).toMatch(/Try again in 15 minutes\.$/);
});

test.each([new Error('failure'), { code: 'added_in_a_later_release' }, undefined])(
  '%p gets the generic message',
  (error) => {
    expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
  },
);
