import type { ItemDetail } from '@/api/generated';

import type { TestUser } from './fixtures';
import { publishItem, requestTrade, type ItemOptions } from './trades';

const HOUR_MS = 60 * 60 * 1000;

export function getAuctionFields(hoursLeft: number) {
  const auctionEndsAt = new Date(Date.now() + hoursLeft * HOUR_MS).toISOString();
  return { mode: 'auction', auctionEndsAt } as const;
}

export function publishAuction(owner: TestUser, moderator: TestUser, options?: ItemOptions) {
  return publishItem(owner, moderator, {
    title: 'Deri kanepe',
    photos: ['sofa'],
    band: 3,
    ...getAuctionFields(60),
    ...options,
  });
}

/** Publishes a new item of `sender`, and offers it for `targetItem`. */
export async function offerNewItem(
  sender: TestUser,
  moderator: TestUser,
  targetItem: ItemDetail,
  { note, ...options }: ItemOptions & { note?: string } = {},
) {
  return requestTrade(sender, await publishItem(sender, moderator, options), targetItem, note);
}
