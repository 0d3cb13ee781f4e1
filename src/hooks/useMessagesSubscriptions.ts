import { useChatsInfiniteQuery } from '@/api/inbox';
import { useTradeRequestsInfiniteQuery } from '@/api/tradeRequests';

const WITHOUT_RESULT = { selectFromResult: () => ({}) };

/**
 * Subscribes to the lists of the Messages tab, because an invalidated cache entry without a
 * subscriber is deleted and would be missing offline.
 */
export function useMessagesSubscriptions(): void {
  useChatsInfiniteQuery(undefined, WITHOUT_RESULT);
  useTradeRequestsInfiniteQuery({ direction: 'incoming' }, WITHOUT_RESULT);
}
