import type { auctions as english } from '../en/auctions';

export const auctions: typeof english = {};
