import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationData, NotificationPermission, NotificationsAdapter } from '../types';

const ANDROID_CHANNEL_ID = 'default';

Notifications.setNotificationHandler({
  // The socket already updates a foreground app, so only local reminders show a banner.
  handleNotification: ({ request: { trigger } }) => {
    const isReminder = !(trigger && 'type' in trigger && trigger.type === 'push');
    return Promise.resolve({
      shouldShowBanner: isReminder,
      shouldShowList: isReminder,
      shouldPlaySound: isReminder,
      shouldSetBadge: false,
    });
  },
});

function toPermission(status: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) {
    return 'granted';
  }
  return status.canAskAgain ? 'undetermined' : 'denied';
}

/** Android 12 and earlier need no permission request, so every sender calls this. It is idempotent. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Denkas',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

/** On iOS, `content.data` holds only the `body` key of a push; the trigger has the whole payload. */
function getNotificationData({
  content,
  trigger,
}: Notifications.NotificationRequest): NotificationData {
  const pushPayload = trigger && 'payload' in trigger ? trigger.payload : undefined;
  return { ...pushPayload, ...content.data };
}

export const notifications: NotificationsAdapter = {
  getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    // Android 13 shows the permission prompt only once a channel exists.
    await createAndroidChannel();
    return toPermission(await Notifications.requestPermissionsAsync());
  },

  async getPushToken() {
    await createAndroidChannel();
    try {
      const pushToken = await Notifications.getDevicePushTokenAsync();
      return { token: String(pushToken.data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    } catch {
      // No token is issued without Firebase files, Play services or a connection.
      return null;
    }
  },

  async scheduleReminder({ id, date, ...content }) {
    await createAndroidChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content,
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: ANDROID_CHANNEL_ID,
      },
    });
  },

  cancelReminder: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async clearNotifications() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener(getNotificationData(response.notification.request));
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) {
      handleResponse(launchResponse);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
