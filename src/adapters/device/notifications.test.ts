import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  cancelScheduledNotificationAsync: jest.fn(),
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
// The adapter sets the handler on import, and Jest clears the calls before each test.
const foregroundHandler = mockedNotifications.setNotificationHandler.mock.lastCall![0]!;

function createResponse(request: object) {
  return { notification: { request } } as Notifications.NotificationResponse;
}

test.each([
  ['push', false],
  ['date', true],
])('in the foreground, a %s trigger sets shouldShowBanner=%s', async (type, expected) => {
  const { notification } = createResponse({ trigger: { type } });

  const behavior = await foregroundHandler.handleNotification(notification);

  expect(behavior.shouldShowBanner).toBe(expected);
});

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

test('cancelReminder cancels the notification with that id', async () => {
  await notifications.cancelReminder('meeting-1');

  expect(mockedNotifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('meeting-1');
});

test('subscribeToTaps reports the tap that launched the app', () => {
  const data = { matchId: 'match-1' };
  const response = createResponse({ content: { data } });
  mockedNotifications.getLastNotificationResponse.mockReturnValue(response);
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(data);
});

test('subscribeToTaps reports a tap in a running app', () => {
  const listener = jest.fn();
  mockedNotifications.getLastNotificationResponse.mockReturnValue(null);
  notifications.subscribeToTaps(listener);
  const [reportResponse] =
    mockedNotifications.addNotificationResponseReceivedListener.mock.lastCall!;

  reportResponse(createResponse({ content: { data: { path: 'messages' } } }));

  expect(listener.mock.calls).toEqual([[{ path: 'messages' }]]);
});

test('subscribeToTaps clears a reported tap, so that the next session does not repeat it', () => {
  mockedNotifications.getLastNotificationResponse.mockReturnValue(createResponse({ content: {} }));

  notifications.subscribeToTaps(jest.fn());

  expect(mockedNotifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('subscribeToTaps reports the top-level keys of an APNs payload', () => {
  const trigger = { type: 'push', payload: { path: '/chats/match-1' } };
  const response = createResponse({ content: { data: null }, trigger });
  mockedNotifications.getLastNotificationResponse.mockReturnValue(response);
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

test('clearNotifications cancels the scheduled notifications', async () => {
  await notifications.clearNotifications();

  expect(mockedNotifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
});

test('clearNotifications dismisses the delivered notifications', async () => {
  await notifications.clearNotifications();

  expect(mockedNotifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
