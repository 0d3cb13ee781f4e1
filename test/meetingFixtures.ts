import type { MatchResponse, MeetingResponse } from '@/api/generated';

import { createMatch, MATCH_ID, PARTNER_ID } from './chatFixtures';

/** Returns a locked match in which the viewer receives 800 TL, with the partner's meeting. */
export function createMatchWithMeeting(
  fields: Partial<MeetingResponse> = {},
): MatchResponse & { meeting: MeetingResponse } {
  return {
    ...createMatch({ state: 'locked', priceDifference: 800 }),
    meeting: {
      id: 'meeting-1',
      matchId: MATCH_ID,
      proposerId: PARTNER_ID,
      placeName: 'Kadıköy İskelesi',
      isPrivatePlace: false,
      lat: null,
      lng: null,
      startsAt: '2099-03-13T11:30:00Z',
      state: 'accepted',
      ...fields,
    },
  };
}
