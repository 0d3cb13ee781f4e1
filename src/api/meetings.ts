import type { TagDescription } from '@reduxjs/toolkit/query';

import { generatedApi, type MeetingResponse, type PlaceCheck, type PlaceQuery } from './generated';
import type { TagType } from './tags';

function getMeetingTags(meeting: MeetingResponse | undefined): TagDescription<TagType>[] {
  return meeting ? ['Meetings', { type: 'Match', id: meeting.matchId }] : [];
}

export const meetingsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      listUpcomingMeetings: { providesTags: ['Meetings'] },
      proposeMeeting: { invalidatesTags: getMeetingTags },
      acceptMeeting: { invalidatesTags: getMeetingTags },
      cancelMeeting: { invalidatesTags: getMeetingTags },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      // The generator makes every POST a mutation, but this one only reads.
      placeCheck: build.query<PlaceCheck, PlaceQuery>({
        query: (body) => ({ url: '/meeting-place-checks', method: 'POST', body }),
        keepUnusedDataFor: 0,
      }),
    }),
  });

export const {
  useListUpcomingMeetingsQuery,
  useProposeMeetingMutation,
  useAcceptMeetingMutation,
  useCancelMeetingMutation,
  usePlaceCheckQuery,
} = meetingsApi;
