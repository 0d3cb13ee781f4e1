import type { MeetingResponse } from '@/api/generated';
import type { Language } from '@/i18n';
import { formatClockTime, formatWeekdayDate, type Timestamp, toIstanbulTime } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

const FIRST_DAYTIME_HOUR = 8;
const FIRST_NIGHTTIME_HOUR = 20;

/** Returns whether the time in Istanbul is from 20:00 until 08:00. */
export function isNighttime(timestamp: Timestamp): boolean {
  const hour = toIstanbulTime(timestamp).hour();
  return hour >= FIRST_NIGHTTIME_HOUR || hour < FIRST_DAYTIME_HOUR;
}

export function hasMeetingStarted({ startsAt }: MeetingResponse, now: number): boolean {
  return Date.parse(startsAt) <= now;
}

/** `Sat, 16 Jan · 14:30` */
export function formatMeetingTime(timestamp: Timestamp, language: Language): string {
  return joinDetails(formatWeekdayDate(timestamp, language), formatClockTime(timestamp));
}
