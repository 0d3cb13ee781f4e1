import type { MatchResponse } from '@/api/generated';

import { getChatStatus } from './chatStatus';

function buildMatch({ own = {}, partner = {}, ...fields }) {
  const side = { price: 1000, agreed: false, completed: false, readSequence: 0 };
  return {
    state: 'negotiating',
    readOnly: false,
    meeting: null,
    own: { ...side, user: { id: 'own' }, ...own },
    partner: { ...side, user: { id: 'partner' }, ...partner },
    ...fields,
  } as MatchResponse;
}

const proposeMeeting = (proposerId: string) => ({ state: 'proposed', proposerId });

test.each([
  ['never opened', { own: { readSequence: null } }, 'newMatch'],
  ['without own price', { own: { price: null } }, 'yourTurn'],
  ['without the partner’s price', { partner: { price: null } }, 'waiting'],
  ['with both prices', {}, 'yourTurn'],
  ['agreed by the viewer', { own: { agreed: true } }, 'waiting'],
  ['locked', { state: 'locked' }, 'locked'],
  ['with own proposal', { state: 'locked', meeting: proposeMeeting('own') }, 'waiting'],
  ['with their proposal', { state: 'locked', meeting: proposeMeeting('partner') }, 'yourTurn'],
  ['with a meeting', { state: 'locked', meeting: { state: 'accepted' } }, 'meetingSet'],
  ['marked by the viewer', { state: 'locked', own: { completed: true } }, 'waiting'],
  ['marked by the partner', { state: 'locked', partner: { completed: true } }, 'yourTurn'],
  ['read-only', { readOnly: true }, 'closed'],
  ['cancelled', { state: 'cancelled', readOnly: true }, 'cancelled'],
  ['completed', { state: 'completed' }, 'completed'],
])('a match %s has its status', (_description, fields, expectedStatus) => {
  expect(getChatStatus(buildMatch(fields))).toBe(expectedStatus);
});
