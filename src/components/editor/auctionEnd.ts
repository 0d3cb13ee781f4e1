import { getDayOffset, type Timestamp, toIstanbulTime } from '@/utils/dates';

export const MIN_AUCTION_DAYS = 1;
export const MAX_AUCTION_DAYS = 14;
export const DEFAULT_AUCTION_DAYS = 7;

/** Returns the ISO timestamp `dayCount` days after `now`. */
export function addDays(now: Timestamp, dayCount: number): string {
  return toIstanbulTime(now).add(dayCount, 'days').toISOString();
}

export function isAuctionEndDateValid(endDate: Timestamp, now: Timestamp): boolean {
  const dayCount = getDayOffset(endDate, now);
  return dayCount >= MIN_AUCTION_DAYS && dayCount <= MAX_AUCTION_DAYS;
}

/** An auction ends on the day of `endDate` at the time of `now`, so it runs for whole days. */
export function computeAuctionEnd(endDate: Timestamp, now: Timestamp): string {
  return addDays(now, getDayOffset(endDate, now));
}
