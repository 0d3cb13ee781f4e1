import { createMatchWithMeeting } from '@test/meetingFixtures';
import fc from 'fast-check';

import { createDraft, getLatestStart, isPlaceNameValid, toNewMeeting } from './proposalSchema';

const NOW = Date.parse('2027-03-01T23:30:00+03:00');
const DAY_MS = 24 * 60 * 60 * 1000;

describe('isPlaceNameValid', () => {
  it.each([
    ['AVM', true],
    ['  a  ', false],
    [`${'a'.repeat(79)}🚲`, true],
    [`${'a'.repeat(80)}🚲`, false],
  ])('returns for "%s": %s', (placeName, expected) => {
    expect(isPlaceNameValid(placeName)).toBe(expected);
  });
});

describe('getLatestStart', () => {
  it('lies between 89 and 90 days ahead at any time of day', () => {
    fc.assert(
      fc.property(fc.integer({ min: NOW, max: NOW + 400 * DAY_MS }), (now) => {
        const leadTimeMs = getLatestStart(now).getTime() - now;
        return leadTimeMs >= 89 * DAY_MS && leadTimeMs <= 90 * DAY_MS;
      }),
      { seed: 1 },
    );
  });
});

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
