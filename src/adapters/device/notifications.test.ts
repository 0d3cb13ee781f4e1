import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const mockedNotifications = jest.mocked(Notifications);

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('getPermission maps %j to %s', async (status, expected) => {
  mockedNotifications.getPermissionsAsync.mockResolvedValue(status as never);

  expect(await notifications.getPermission()).toBe(expected);
});

test('getPushToken returns the native token and its platform', async () => {
  mockedNotifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'native' });

  expect(await notifications.getPushToken()).toEqual({ token: 'native', platform: Platform.OS });
});

test('getPushToken returns null when the platform issues no token', async () => {
  mockedNotifications.getDevicePushTokenAsync.mockRejectedValue(new Error('No Firebase app'));

  expect(await notifications.getPushToken()).toBeNull();
});

test('scheduleReminder schedules the content under its id for its date', async () => {
  const content = { title: 'Takas', body: 'İki saat kaldı', data: { matchId: 'match-1' } };
  const date = new Date('2027-03-13T09:00:00Z');

  await notifications.scheduleReminder({ id: 'meeting-1', date, ...content });

  expect(mockedNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'meeting-1',
    content,
    trigger: expect.objectContaining({ type: 'date', date }),
  });
});

test('subscribeToTaps reports the tap that launched the app', () => {
  const data = { matchId: 'match-1' };
  const response = { notification: { request: { content: { data } } } };
  mockedNotifications.getLastNotificationResponse.mockReturnValue(response as never);
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(data);
});

test('subscribeToTaps reports the top-level keys of an APNs payload', () => {
  const trigger = { type: 'push', payload: { path: '/chats/match-1' } };
  const response = { notification: { request: { content: { data: null }, trigger } } };
  mockedNotifications.getLastNotificationResponse.mockReturnValue(response as never);
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith({ path: '/chats/match-1' });
});

test.each(['requestPermission', 'getPushToken'] as const)(
  '%s creates the notification channel on Android only',
  async (methodName) => {
    await notifications[methodName]();

    expect(mockedNotifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.OS === 'android' ? 1 : 0,
    );
  },
);

test('clearNotifications removes scheduled and delivered notifications', async () => {
  await notifications.clearNotifications();

  expect(mockedNotifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(mockedNotifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
