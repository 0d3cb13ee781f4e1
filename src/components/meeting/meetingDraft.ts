import type { MeetingResponse, NewMeeting } from '@/api/generated';
import type { MeetingDraft } from '@/store/meetingsSlice';
import { toIstanbulTime } from '@/utils/dates';

import { getMeetingPin } from './meetingPin';
import { hasMeetingStarted } from './meetingTime';

const DEFAULT_HOUR = 14;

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
  return {
    placeName: meeting.placeName,
    pin: getMeetingPin(meeting),
    startsAt: hasMeetingStarted(meeting, now) ? defaultStart : Date.parse(meeting.startsAt),
  };
}

export function toNewMeeting({ placeName, pin, startsAt }: MeetingDraft): NewMeeting {
  return {
    placeName: placeName.trim(),
    ...pin,
    startsAt: toIstanbulTime(startsAt).startOf('minute').toISOString(),
  };
}
