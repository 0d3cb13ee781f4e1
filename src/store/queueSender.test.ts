import { createMessage, MATCH_ID, MESSAGES_PATH, OWN_ID } from '@test/chatFixtures';
import { createSignedInStore, createTestStore, type TestStore, TOKENS } from '@test/testStore';

import { connectivityChanged } from './networkSlice';
import { messageQueued, messageRetried } from './sendQueueSlice';
import { clearSession, signIn } from './sessionThunks';

const LONGEST_RETRY_DELAY_MS = 30_000;

function acceptMessages({ server }: TestStore) {
  server
    .onPost(MESSAGES_PATH)
    .reply(({ data }) => [200, createMessage(1, { ...JSON.parse(data), senderId: OWN_ID })]);
}

function queueMessages({ store }: TestStore, ...bodies: string[]) {
  bodies.forEach((body) => store.dispatch(messageQueued(MATCH_ID, body)));
}

function getSentMessages({ server }: TestStore) {
  return server.history.post.map(({ data }) => JSON.parse(data));
}

function getSentBodies(testStore: TestStore) {
  return getSentMessages(testStore).map(({ body }) => body);
}

function runSender() {
  return jest.advanceTimersByTimeAsync(LONGEST_RETRY_DELAY_MS);
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

test('nothing is sent while offline', async () => {
  const app = await createSignedInStore();
  app.store.dispatch(connectivityChanged(false));

  queueMessages(app, 'one');
  await runSender();

  expect(getSentBodies(app)).toEqual([]);
});

test('a delivered message leaves the queue', async () => {
  const app = await createSignedInStore();
  acceptMessages(app);

  queueMessages(app, 'one');
  await runSender();

  expect(app.store.getState().sendQueue).toEqual([]);
});

test('messages queued offline are sent in order after a restart', async () => {
  const firstRun = await createSignedInStore();
  firstRun.store.dispatch(connectivityChanged(false));
  queueMessages(firstRun, 'one', 'two', 'three');
  await firstRun.persistor.flush();

  const secondRun = createTestStore();
  acceptMessages(secondRun);
  await secondRun.rehydration;
  await secondRun.store.dispatch(signIn(TOKENS));
  await runSender();

  expect(getSentBodies(secondRun)).toEqual(['one', 'two', 'three']);
});

test('a lost response is retried with the same clientMessageId', async () => {
  const app = await createSignedInStore();
  app.server.onPost(MESSAGES_PATH).networkErrorOnce();
  acceptMessages(app);

  queueMessages(app, 'one');
  await runSender();

  const [firstAttempt, ...retries] = getSentMessages(app);
  expect(firstAttempt.clientMessageId).toEqual(expect.any(String));
  expect(retries).toEqual([firstAttempt]);
});

test.each([429, 503])('after a %i, no later message is sent before the retry', async (status) => {
  const app = await createSignedInStore();
  app.server.onPost(MESSAGES_PATH).replyOnce(status, {});
  acceptMessages(app);

  queueMessages(app, 'one', 'two');
  await runSender();

  expect(getSentBodies(app)).toEqual(['one', 'one', 'two']);
});

test('a refused message does not block the next', async () => {
  const app = await createSignedInStore();
  app.server.onPost(MESSAGES_PATH).replyOnce(422, { code: 'validation_failed' });
  acceptMessages(app);

  queueMessages(app, 'one', 'two');
  await runSender();

  expect(getSentBodies(app)).toEqual(['one', 'two']);
});

test('a refused message stays queued with its reason', async () => {
  const app = await createSignedInStore();
  app.server.onPost(MESSAGES_PATH).replyOnce(422, { code: 'validation_failed' });
  acceptMessages(app);

  queueMessages(app, 'one', 'two');
  await runSender();

  expect(app.store.getState().sendQueue).toMatchObject([
    { body: 'one', error: { code: 'validation_failed' } },
  ]);
});

test('Retry sends a refused message again', async () => {
  const app = await createSignedInStore();
  app.server.onPost(MESSAGES_PATH).replyOnce(409, { code: 'chat_read_only' });
  acceptMessages(app);
  queueMessages(app, 'one');
  await runSender();

  app.store.dispatch(messageRetried(app.store.getState().sendQueue[0]!));
  await runSender();

  expect(app.store.getState().sendQueue).toEqual([]);
});

test('the next user of the phone sends nothing that the previous one queued', async () => {
  const app = await createSignedInStore();
  app.store.dispatch(connectivityChanged(false));
  queueMessages(app, 'one');

  await app.store.dispatch(clearSession());
  await app.store.dispatch(signIn(TOKENS));
  app.store.dispatch(connectivityChanged(true));
  await runSender();

  expect(getSentBodies(app)).toEqual([]);
});
