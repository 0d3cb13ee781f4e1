import type { OwnAuction } from '@/api/generated';

/** `choosing` and `ended` are the 48 hours after the end, with and without offers. */
type AuctionPhase = 'live' | 'choosing' | 'ended' | 'withdrawn' | 'inactive';

export function getAuctionPhase(
  { item, endsAt, choiceEndsAt }: OwnAuction,
  now: number,
): AuctionPhase {
  if (item.state !== 'active') {
    return item.state === 'withdrawn' ? 'withdrawn' : 'inactive';
  }
  if (now < Date.parse(endsAt)) {
    return 'live';
  }
  if (now < Date.parse(choiceEndsAt)) {
    return item.offerCount > 0 ? 'choosing' : 'ended';
  }
  return 'withdrawn';
}
