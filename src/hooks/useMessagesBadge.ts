import { useGetInboxQuery } from '@/api/inbox';

/** Returns the count on the Messages tab. */
export function useMessagesBadge(): number {
  const { data } = useGetInboxQuery();
  return data ? data.requestCount + data.auctionOfferCount + data.unreadChatCount : 0;
}
