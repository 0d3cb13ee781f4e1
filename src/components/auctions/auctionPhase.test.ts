import type { OwnAuction } from '@/api/generated';

import { getAuctionPhase } from './auctionPhase';

const ENDS_AT = '2027-03-01T09:00:00Z';
const CHOICE_ENDS_AT = '2027-03-03T09:00:00Z';

test.each([
  ['active', 2, '2027-03-01T08:59:59Z', 'live'],
  ['active', 2, ENDS_AT, 'choosing'],
  ['active', 0, ENDS_AT, 'ended'],
  ['active', 2, CHOICE_ENDS_AT, 'withdrawn'],
  ['withdrawn', 0, ENDS_AT, 'withdrawn'],
  ['matched', 0, ENDS_AT, 'inactive'],
])('an item in state %s with %i offers at %s is %s', (state, offerCount, now, expectedPhase) => {
  const auction = { item: { state, offerCount }, endsAt: ENDS_AT, choiceEndsAt: CHOICE_ENDS_AT };

  expect(getAuctionPhase(auction as OwnAuction, Date.parse(now))).toBe(expectedPhase);
});
