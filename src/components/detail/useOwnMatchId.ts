import { inboxApi } from '@/api/inbox';

/** Returns the id of the user's open or completed match that holds `itemId`, if it is cached. */
export function useOwnMatchId(itemId: string): string | undefined {
  // `MainTabs` holds the subscription.
  const { data } = inboxApi.endpoints.chats.useInfiniteQueryState(undefined);
  const matches = data?.pages.flatMap((page) => page.results.map((chat) => chat.match));
  return matches?.find(
    ({ state, own, partner }) =>
      state !== 'cancelled' && (own.item.id === itemId || partner.item.id === itemId),
  )?.id;
}
