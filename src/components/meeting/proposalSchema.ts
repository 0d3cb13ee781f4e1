import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { MeetingResponse, NewMeeting } from '@/api/generated';
import type { MeetingDraft } from '@/store/meetingsSlice';
import { toIstanbulTime } from '@/utils/dates';
import { countCodePoints } from '@/utils/text';

import { hasMeetingStarted } from './meetingTime';

const MIN_PLACE_NAME_LENGTH = 3;
const MAX_PLACE_NAME_LENGTH = 80;
const MAX_LEAD_DAYS = 90;
const DEFAULT_HOUR = 14;

export function isPlaceNameValid(placeName: string): boolean {
  const length = countCodePoints(placeName.trim());
  return length >= MIN_PLACE_NAME_LENGTH && length <= MAX_PLACE_NAME_LENGTH;
}

/** Returns the end of the last day that lies wholly within the server's limit. */
export function getLatestStart(now: number): Date {
  return toIstanbulTime(now)
    .add(MAX_LEAD_DAYS - 1, 'days')
    .endOf('day')
    .toDate();
}

export function createProposalSchema(t: TFunction) {
  return z.object({
    placeName: z
      .string()
      .refine(
        isPlaceNameValid,
        t('meeting.form.placeLength', { min: MIN_PLACE_NAME_LENGTH, max: MAX_PLACE_NAME_LENGTH }),
      ),
    startsAt: z
      .number()
      .refine((startsAt) => startsAt > Date.now(), t('meeting.form.timePassed'))
      .refine(
        (startsAt) => startsAt <= getLatestStart(Date.now()).getTime(),
        t('meeting.form.timeTooFar', { count: MAX_LEAD_DAYS }),
      ),
  });
}

/** Starts from the current meeting, if any. Without a future time, it is tomorrow afternoon. */
export function createDraft(meeting: MeetingResponse | null, now: number): MeetingDraft {
  const defaultStart = toIstanbulTime(now)
    .add(1, 'day')
    .hour(DEFAULT_HOUR)
    .startOf('hour')
    .valueOf();
  if (meeting === null) {
    return { placeName: '', pin: null, startsAt: defaultStart };
  }
  const { placeName, lat, lng, startsAt } = meeting;
  return {
    placeName,
    pin: lat === null || lng === null ? null : { lat, lng },
    startsAt: hasMeetingStarted(meeting, now) ? defaultStart : Date.parse(startsAt),
  };
}

export function toNewMeeting({ placeName, pin, startsAt }: MeetingDraft): NewMeeting {
  return {
    placeName: placeName.trim(),
    ...pin,
    startsAt: toIstanbulTime(startsAt).startOf('minute').toISOString(),
  };
}
