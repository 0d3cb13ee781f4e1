// Only the legacy API opens the system's event form without access to the user's calendars.
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarEvent } from '../types';

const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

/** Rejects when iOS 16 or earlier denies the calendar permission. */
export async function addCalendarEvent(event: CalendarEvent): Promise<void> {
  if (Platform.OS === 'ios' && parseInt(Platform.Version) < FIRST_IOS_VERSION_WITHOUT_PERMISSION) {
    await requestCalendarPermissionsAsync();
  }
  await createEventInCalendarAsync(event);
}
