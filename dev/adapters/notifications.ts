import type {
  NotificationData,
  NotificationPermission,
  NotificationsAdapter,
  Reminder,
} from '@/adapters/types';

import { NOTIFICATION_TAP_EVENT, previewStorageKeys } from '../storageKeys';
import { readJson, writeJson } from './localJson';

const { notificationPermission: permissionKey, reminders: remindersKey } = previewStorageKeys;

function readRemindersExcept(id: string): Reminder[] {
  return (readJson<Reminder[]>(remindersKey) ?? []).filter((reminder) => reminder.id !== id);
}

export const notifications: NotificationsAdapter = {
  getPermission: () =>
    Promise.resolve(readJson<NotificationPermission>(permissionKey) ?? 'undetermined'),
  async requestPermission() {
    const permission = readJson<NotificationPermission>(permissionKey) ?? 'granted';
    await writeJson(permissionKey, permission);
    return permission;
  },
  getPushToken: () => Promise.resolve(null),
  scheduleReminder: (reminder) =>
    writeJson(remindersKey, [...readRemindersExcept(reminder.id), reminder]),
  cancelReminder: (id) => writeJson(remindersKey, readRemindersExcept(id)),
  clearNotifications: () => writeJson(remindersKey, []),
  subscribeToTaps(listener) {
    const handleTap = (event: Event) => listener((event as CustomEvent<NotificationData>).detail);
    window.addEventListener(NOTIFICATION_TAP_EVENT, handleTap);
    return () => window.removeEventListener(NOTIFICATION_TAP_EVENT, handleTap);
  },
};
