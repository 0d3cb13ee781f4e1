import type { MeetingResponse } from '@/api/generated';
import { i18n, type Language } from '@/i18n';
import {
  formatClockTime,
  formatDayLabel,
  formatWeekdayDate,
  getDayOffset,
  type Timestamp,
  toIstanbulTime,
} from '@/utils/dates';
import { joinDetails } from '@/utils/text';

const FIRST_DAYTIME_HOUR = 8;
const FIRST_NIGHTTIME_HOUR = 20;
const MINUTES_PER_HOUR = 60;

/** Returns whether the time in Istanbul is from 20:00 until 08:00. */
export function isNighttime(timestamp: Timestamp): boolean {
  const hour = toIstanbulTime(timestamp).hour();
  return hour >= FIRST_NIGHTTIME_HOUR || hour < FIRST_DAYTIME_HOUR;
}

export function hasMeetingStarted({ startsAt }: MeetingResponse, now: number): boolean {
  return Date.parse(startsAt) <= now;
}

/** `Sat, 16 Jan` or `16 Ocak Cumartesi`. A Turkish abbreviation reads as truncated in a heading. */
export function formatMeetingDate(timestamp: Timestamp, language: Language): string {
  return language === 'tr'
    ? toIstanbulTime(timestamp).locale(language).format('D MMMM dddd')
    : formatWeekdayDate(timestamp, language);
}

/** `Sat, 16 Jan · 14:30` */
export function formatMeetingTime(timestamp: Timestamp, language: Language): string {
  return joinDetails(formatWeekdayDate(timestamp, language), formatClockTime(timestamp));
}

/** `Sat, 16 Jan`, `Tomorrow`, `Today, in 2 hours`, or `Today` once it has started. */
export function formatMeetingDay(startsAt: Timestamp, language: Language, now: number): string {
  const dayOffset = getDayOffset(startsAt, now);
  if (Math.abs(dayOffset) > 1) {
    return formatMeetingDate(startsAt, language);
  }
  const day = formatDayLabel(startsAt, language, now);
  const minuteCount = Math.ceil(toIstanbulTime(startsAt).diff(now, 'minutes', true));
  if (dayOffset !== 0 || minuteCount <= 0) {
    return day;
  }
  const t = i18n.getFixedT(language);
  return minuteCount < MINUTES_PER_HOUR
    ? t('meeting.day.inMinutes', { day, count: minuteCount })
    : t('meeting.day.inHours', { day, count: Math.floor(minuteCount / MINUTES_PER_HOUR) });
}
