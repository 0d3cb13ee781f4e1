import { createMatchWithMeeting } from '@test/meetingFixtures';

import { createDraft, toNewMeeting } from './meetingDraft';

const NOW = Date.parse('2027-03-01T23:30:00+03:00');

describe('createDraft', () => {
  it('starts a counterproposal from the current meeting', () => {
    const { meeting } = createMatchWithMeeting({ lat: 41, lng: 29 });

    expect(createDraft(meeting, NOW)).toEqual({
      placeName: meeting.placeName,
      pin: { lat: 41, lng: 29 },
      startsAt: Date.parse(meeting.startsAt),
    });
  });

  it('replaces a past time with the next afternoon in Istanbul', () => {
    const { meeting } = createMatchWithMeeting({ startsAt: '2027-02-01T10:00:00Z' });

    expect(createDraft(meeting, NOW).startsAt).toBe(Date.parse('2027-03-02T14:00:00+03:00'));
  });
});

describe('toNewMeeting', () => {
  it('sends the picked minute in UTC', () => {
    const startsAt = Date.parse('2027-03-13T00:30:42+03:00');

    expect(toNewMeeting({ placeName: ' Moda ', pin: null, startsAt })).toEqual({
      placeName: 'Moda',
      startsAt: '2027-03-12T21:30:00.000Z',
    });
  });
});
