import type { NotificationPermission } from '@/adapters/types';
import { createSignedInStore } from '@test/testStore';

import { enablePushOnce, registerPushToken } from './pushThunks';

const PUSH_TOKEN = { token: 'device-1', platform: 'android' } as const;

async function setUpDevice(permission: NotificationPermission) {
  const { store, server, adapters } = await createSignedInStore();
  const notifications = jest.mocked(adapters.notifications);
  notifications.getPermission.mockResolvedValue(permission);
  notifications.getPushToken.mockResolvedValue(PUSH_TOKEN);
  server.onPost('/devices').reply(204, '');
  const getRegistrations = () => server.history.post.map(({ data }) => JSON.parse(data));
  return { store, server, notifications, getRegistrations };
}

test('registration sends the token when permission is granted', async () => {
  const { store, getRegistrations } = await setUpDevice('granted');

  await store.dispatch(registerPushToken());

  expect(getRegistrations()).toEqual([PUSH_TOKEN]);
});

test('registration without permission shows no prompt', async () => {
  const { store, notifications } = await setUpDevice('undetermined');

  await store.dispatch(registerPushToken());

  expect(notifications.requestPermission).not.toHaveBeenCalled();
});

test('registration without permission sends nothing', async () => {
  const { store, getRegistrations } = await setUpDevice('undetermined');

  await store.dispatch(registerPushToken());

  expect(getRegistrations()).toEqual([]);
});

test('registration sends nothing when the platform issues no token', async () => {
  const { store, notifications, getRegistrations } = await setUpDevice('granted');
  notifications.getPushToken.mockResolvedValue(null);

  await store.dispatch(registerPushToken());

  expect(getRegistrations()).toEqual([]);
});

test('registration resolves when the server is unreachable', async () => {
  const { store, server } = await setUpDevice('granted');
  server.onPost('/devices').networkError();

  await expect(store.dispatch(registerPushToken())).resolves.toBeUndefined();
});

test('granting permission at the prompt registers the device', async () => {
  const { store, notifications, getRegistrations } = await setUpDevice('undetermined');
  notifications.requestPermission.mockImplementation(() => {
    notifications.getPermission.mockResolvedValue('granted');
    return Promise.resolve('granted');
  });

  await store.dispatch(enablePushOnce());

  expect(getRegistrations()).toEqual([PUSH_TOKEN]);
});

test('a dismissed prompt is not shown again', async () => {
  const { store, notifications } = await setUpDevice('undetermined');

  await store.dispatch(enablePushOnce());
  await store.dispatch(enablePushOnce());

  expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
});
