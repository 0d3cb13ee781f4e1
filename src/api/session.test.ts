import MockAdapter from 'axios-mock-adapter';

import { createFakeAdapters, TOKENS } from '@test/testStore';

import { createHttpClient, Session } from './session';

const ROTATED_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };

async function createExpiredSession() {
  const httpClient = createHttpClient();
  const server = new MockAdapter(httpClient);
  const { tokenStorage } = createFakeAdapters(TOKENS);
  const onExpired = jest.fn();
  const session = new Session(httpClient, tokenStorage, onExpired);
  await session.loadTokens();
  server
    .onGet('/me')
    .reply(({ headers }) => (headers?.Authorization === 'Bearer access-2' ? [200, 'user'] : [401]));
  const requestUser = () => session.sendRequest({ url: '/me' });
  return { session, server, tokenStorage, onExpired, requestUser };
}

test('three parallel 401s cause one refresh and three successful retries', async () => {
  const { server, requestUser } = await createExpiredSession();
  server.onPost('/auth/refresh').reply(200, ROTATED_TOKENS);

  const results = await Promise.all([requestUser(), requestUser(), requestUser()]);

  expect(results).toEqual(['user', 'user', 'user']);
  expect(server.history.post).toHaveLength(1);
});

test('a refresh stores the rotated tokens', async () => {
  const { server, tokenStorage, requestUser } = await createExpiredSession();
  server.onPost('/auth/refresh').reply(200, ROTATED_TOKENS);

  await requestUser();

  expect(await tokenStorage.readTokens()).toEqual(ROTATED_TOKENS);
});

test('a network error during a refresh keeps the session', async () => {
  const { server, onExpired, requestUser } = await createExpiredSession();
  server.onPost('/auth/refresh').networkError();

  await expect(requestUser()).rejects.toThrow('Network Error');

  expect(onExpired).not.toHaveBeenCalled();
});

test('a 503 during a refresh keeps the session', async () => {
  const { server, onExpired, requestUser } = await createExpiredSession();
  server.onPost('/auth/refresh').reply(503);

  await expect(requestUser()).rejects.toThrow('503');

  expect(onExpired).not.toHaveBeenCalled();
});

test('a refused refresh token ends the session', async () => {
  const { server, onExpired, requestUser } = await createExpiredSession();
  server.onPost('/auth/refresh').reply(401);

  await expect(requestUser()).rejects.toThrow('401');

  expect(onExpired).toHaveBeenCalledTimes(1);
});

test('a refresh that finishes after sign-out stores no tokens', async () => {
  const { session, server, tokenStorage } = await createExpiredSession();
  server.onPost('/auth/refresh').reply(200, ROTATED_TOKENS);

  await Promise.all([session.refreshTokens(), session.deleteTokens()]);

  expect(await tokenStorage.readTokens()).toBeNull();
});

test('query parameters repeat array keys and omit null', () => {
  const params = { band: [1, 2], cityCode: null, query: 'a & b' };

  expect(createHttpClient().getUri({ url: '/items', params })).toBe(
    '/items?band=1&band=2&query=a+%26+b',
  );
});
