import { type FakeSocket, getLatestSocket } from '@test/fakeSocket';
import { TOKENS } from '@test/testStore';

import { SocketConnection } from './socketConnection';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createConnection() {
  let tokens = TOKENS;
  const refreshTokens = jest.fn(async () => {
    tokens = { accessToken: 'access-2', refreshToken: 'refresh-2' };
  });
  const onEvent = jest.fn();
  const connection = new SocketConnection({ getTokens: () => tokens, refreshTokens }, onEvent);
  return { connection, refreshTokens, onEvent };
}

async function openConnection() {
  const { connection, refreshTokens, onEvent } = createConnection();
  connection.open();
  await connection.waitForFirstAttempt();
  return { connection, socket: getLatestSocket(), refreshTokens, onEvent };
}

function openWithExpiredToken() {
  const { connection, onEvent } = createConnection();
  connection.open();
  getLatestSocket().refusedTokens.add(TOKENS.accessToken);
  return { connection, onEvent };
}

async function expireToken(socket: FakeSocket) {
  socket.refusedTokens.add(TOKENS.accessToken);
  socket.disconnect('io server disconnect');
  await jest.advanceTimersByTimeAsync(0);
}

test('the first connection causes no resync', async () => {
  const { onEvent } = await openConnection();

  expect(onEvent).not.toHaveBeenCalled();
});

test('a launch with an expired token connects before the first query', async () => {
  const { connection } = openWithExpiredToken();
  const isConnectedAfterAttempt = connection
    .waitForFirstAttempt()
    .then(() => !getLatestSocket().disconnected);

  await jest.advanceTimersByTimeAsync(0);

  expect(await isConnectedAfterAttempt).toBe(true);
});

test('a launch with an expired token causes no resync', async () => {
  const { connection, onEvent } = openWithExpiredToken();

  await jest.advanceTimersByTimeAsync(0);
  await connection.waitForFirstAttempt();

  expect(onEvent).not.toHaveBeenCalled();
});

test('an expired token is refreshed before the socket reconnects', async () => {
  const { socket } = await openConnection();

  await expireToken(socket);

  expect(socket.handshakeTokens).toEqual(['access-1', 'access-2']);
});

test('a reconnection causes a resync', async () => {
  const { socket, onEvent } = await openConnection();

  await expireToken(socket);

  expect(onEvent.mock.calls).toEqual([['resync', {}]]);
});

test('a failed refresh is retried after a delay', async () => {
  const { socket, refreshTokens } = await openConnection();
  refreshTokens.mockRejectedValueOnce(new Error('Network Error'));

  await expireToken(socket);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(socket.handshakeTokens).toEqual(['access-1', 'access-1', 'access-2']);
});

test('after three reconnections an event is delivered once', async () => {
  const { connection, socket, onEvent } = await openConnection();
  for (let count = 0; count < 3; count += 1) {
    connection.pause();
    connection.resume();
    await jest.advanceTimersByTimeAsync(0);
  }
  onEvent.mockClear();

  socket.receiveEvent('message:new', { id: 'message-1' });

  expect(onEvent.mock.calls).toEqual([['message:new', { id: 'message-1' }]]);
});

test('a closed connection does not resume', async () => {
  const { connection, socket } = await openConnection();

  connection.close();
  connection.resume();

  expect(socket.handshakeTokens).toEqual(['access-1']);
});
