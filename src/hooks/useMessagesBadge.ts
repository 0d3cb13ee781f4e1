import { useChatsInfiniteQuery, useGetInboxQuery } from '@/api/inbox';
import { useTradeRequestsInfiniteQuery } from '@/api/tradeRequests';

const WITHOUT_RESULT = { selectFromResult: () => ({}) };

/**
 * Returns the count on the Messages tab. It also subscribes to that page's lists, because an
 * invalidated cache entry without a subscriber is deleted and would be missing offline.
 */
export function useMessagesBadge(): number {
  useChatsInfiniteQuery(undefined, WITHOUT_RESULT);
  useTradeRequestsInfiniteQuery({ direction: 'incoming' }, WITHOUT_RESULT);
  const { data } = useGetInboxQuery();
  return data ? data.requestCount + data.auctionOfferCount + data.unreadChatCount : 0;
}
