/** The `localStorage` keys of the browser preview, which the end-to-end tests also use. */
export const previewStorageKeys = {
  serverUrl: 'preview.serverUrl',
  tokens: 'preview.tokens',
  notificationPermission: 'preview.notificationPermission',
  photoPermission: 'preview.photoPermission',
  draftPhotoPrefix: 'preview.draftPhoto.',
  reminders: 'preview.reminders',
  calendarEvent: 'preview.calendarEvent',
} as const;

/** A `CustomEvent` of this type on `window` acts as a tap on a notification with its `detail`. */
export const NOTIFICATION_TAP_EVENT = 'preview.notificationTap';
