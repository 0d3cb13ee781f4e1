import moment, { type Moment } from 'moment';
import 'moment/locale/tr';

import { i18n, type Language } from '@/i18n';

/** An ISO 8601 string with an offset, a `Date`, or milliseconds since the epoch. */
export type Timestamp = string | number | Date;

export const ISTANBUL_TIME_ZONE = 'Europe/Istanbul';

/** Europe/Istanbul has had a fixed offset, with no daylight saving time, since 2016. */
const ISTANBUL_UTC_OFFSET_MINUTES = 180;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MAX_RELATIVE_AGE_DAYS = 30;

export function toIstanbulTime(timestamp: Timestamp): Moment {
  return moment(timestamp).utcOffset(ISTANBUL_UTC_OFFSET_MINUTES);
}

/** Returns the number of Istanbul calendar days from `now` to `timestamp`: -1 is yesterday. */
export function getDayOffset(timestamp: Timestamp, now: Timestamp): number {
  return toIstanbulTime(timestamp).startOf('day').diff(toIstanbulTime(now).startOf('day'), 'days');
}

/** `14:08` */
export function formatClockTime(timestamp: Timestamp): string {
  return toIstanbulTime(timestamp).format('HH:mm');
}

/** `11 Jan`, with the year if it differs from the year of `now`. */
export function formatDate(
  timestamp: Timestamp,
  language: Language,
  now: Timestamp = Date.now(),
): string {
  const time = toIstanbulTime(timestamp).locale(language);
  return time.format(time.year() === toIstanbulTime(now).year() ? 'D MMM' : 'D MMM YYYY');
}

/** `11 Jan, 14:08` */
export function formatDateTime(
  timestamp: Timestamp,
  language: Language,
  now: Timestamp = Date.now(),
): string {
  return `${formatDate(timestamp, language, now)}, ${formatClockTime(timestamp)}`;
}

/** `Sat, 16 Jan` or `16 Ocak Cmt` */
export function formatWeekdayDate(timestamp: Timestamp, language: Language): string {
  return toIstanbulTime(timestamp)
    .locale(language)
    .format(language === 'tr' ? 'D MMMM ddd' : 'ddd, D MMM');
}

/** `January 2027` */
export function formatMonthYear(timestamp: Timestamp, language: Language): string {
  return toIstanbulTime(timestamp).locale(language).format('MMMM YYYY');
}

/** `Today`, `Yesterday`, `Tomorrow` or the date. */
export function formatDayLabel(
  timestamp: Timestamp,
  language: Language,
  now: Timestamp = Date.now(),
): string {
  const t = i18n.getFixedT(language);
  switch (getDayOffset(timestamp, now)) {
    case -1:
      return t('common.time.yesterday');
    case 0:
      return t('common.time.today');
    case 1:
      return t('common.time.tomorrow');
    default:
      return formatDate(timestamp, language, now);
  }
}

/** The clock time for today, otherwise the day label. */
export function formatTimeOrDay(
  timestamp: Timestamp,
  language: Language,
  now: Timestamp = Date.now(),
): string {
  return getDayOffset(timestamp, now) === 0
    ? formatClockTime(timestamp)
    : formatDayLabel(timestamp, language, now);
}

function getLargestUnit(minuteCount: number): {
  unit: 'minutes' | 'hours' | 'days';
  count: number;
} {
  if (minuteCount < MINUTES_PER_HOUR) {
    return { unit: 'minutes', count: minuteCount };
  }
  if (minuteCount < MINUTES_PER_DAY) {
    return { unit: 'hours', count: Math.floor(minuteCount / MINUTES_PER_HOUR) };
  }
  return { unit: 'days', count: Math.floor(minuteCount / MINUTES_PER_DAY) };
}

/** `now`, `42 min`, `2 h`, `3 d`, then the date. */
export function formatAge(
  timestamp: Timestamp,
  language: Language,
  now: Timestamp = Date.now(),
): string {
  const t = i18n.getFixedT(language);
  const { unit, count } = getLargestUnit(moment(now).diff(timestamp, 'minutes'));
  if (count < 1) {
    return t('common.time.now');
  }
  if (unit === 'days' && count > MAX_RELATIVE_AGE_DAYS) {
    return formatDate(timestamp, language, now);
  }
  return t(`common.time.${unit}`, { count });
}

/** `2 days left`, `3 h left`, `5 min left` or `Ended`. */
export function formatTimeLeft(
  deadline: Timestamp,
  language: Language,
  now: Timestamp = Date.now(),
): string {
  const t = i18n.getFixedT(language);
  const { unit, count } = getLargestUnit(Math.ceil(moment(deadline).diff(now, 'minutes', true)));
  return count > 0 ? t(`common.time.${unit}Left`, { count }) : t('common.time.ended');
}
