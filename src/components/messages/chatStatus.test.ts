import { createMatch, createMatchSide, OWN_ID, PARTNER_ID } from '@test/chatFixtures';
import { createMatchWithMeeting } from '@test/meetingFixtures';

import type { MatchResponse, MatchSideResponse, MeetingResponse } from '@/api/generated';

import { getChatStatus } from './chatStatus';

const NOW = Date.parse('2027-03-01T12:00:00Z');

test.each<[string, Partial<MatchResponse>, string]>([
  ['locked', { state: 'locked' }, 'locked'],
  ['read-only', { readOnly: true }, 'closed'],
  ['cancelled', { state: 'cancelled', readOnly: true }, 'cancelled'],
  ['completed', { state: 'completed' }, 'completed'],
])('a %s match has its status', (_description, fields, expectedStatus) => {
  expect(getChatStatus(createMatch(fields), NOW)).toBe(expectedStatus);
});

test.each<[string, Partial<MatchSideResponse>, Partial<MatchSideResponse>, string]>([
  ['that was never opened', { readSequence: null }, {}, 'newMatch'],
  ['without the own price', { price: null }, {}, 'yourTurn'],
  ['without the partner’s price', {}, { price: null }, 'waiting'],
  ['with both prices', {}, {}, 'yourTurn'],
  ['that the viewer agreed to', { agreed: true }, {}, 'waiting'],
])('a negotiation %s has its status', (_description, own, partner, expectedStatus) => {
  const match = createMatch({
    own: createMatchSide(OWN_ID, { price: 1_000, ...own }),
    partner: createMatchSide(PARTNER_ID, { price: 1_000, ...partner }),
  });

  expect(getChatStatus(match, NOW)).toBe(expectedStatus);
});

test.each<[string, Partial<MeetingResponse>, string]>([
  ['an own proposal', { state: 'proposed', proposerId: OWN_ID }, 'waiting'],
  ['a received proposal', { state: 'proposed', proposerId: PARTNER_ID }, 'yourTurn'],
  ['an expired proposal', { state: 'proposed', startsAt: '2027-03-01T11:00:00Z' }, 'locked'],
  ['an accepted meeting', { state: 'accepted' }, 'meetingSet'],
])('a match with %s has its status', (_description, fields, expectedStatus) => {
  expect(getChatStatus(createMatchWithMeeting(fields), NOW)).toBe(expectedStatus);
});

test.each<[string, Partial<MatchResponse>, string]>([
  ['viewer', { own: createMatchSide(OWN_ID, { completed: true }) }, 'waiting'],
  ['partner', { partner: createMatchSide(PARTNER_ID, { completed: true }) }, 'yourTurn'],
])('a match that only the %s marked completed has its status', (_side, fields, expectedStatus) => {
  expect(getChatStatus(createMatch({ state: 'locked', ...fields }), NOW)).toBe(expectedStatus);
});
