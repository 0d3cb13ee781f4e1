import type { ItemDetail } from '@/api/generated';

import type { TestUser } from './fixtures';
import { publishItem, requestTrade, type ItemOptions } from './trades';

const DAY_MS = 24 * 60 * 60 * 1000;

export function publishAuction(owner: TestUser, moderator: TestUser, options?: ItemOptions) {
  return publishItem(owner, moderator, {
    title: 'Deri kanepe',
    photos: ['sofa'],
    band: 3,
    mode: 'auction',
    auctionEndsAt: new Date(Date.now() + 2.5 * DAY_MS).toISOString(),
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
