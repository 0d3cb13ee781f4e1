import { useEffect } from 'react';

import { useGetChatHistoryQuery } from '@/api/chatHistory';
import { CHAT_QUERY_OPTIONS } from '@/api/matches';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getSyncedSequence } from '@/utils/messageHistory';

// A response can announce a message just before its socket event arrives.
const GAP_FETCH_DELAY_MS = 1_000;
const ERROR_RETRY_DELAY_MS = 5_000;

/** Subscribes to a chat's messages, and fetches any that are missing up to `lastSequence`. */
export function useChatHistory(matchId: string, lastSequence = 0) {
  const query = useGetChatHistoryQuery(matchId, CHAT_QUERY_OPTIONS);
  const isOnline = useIsOnline();
  const { currentData: messages, isFetching, isError, refetch } = query;
  const newestSequence = Math.max(lastSequence, messages?.at(-1)?.sequence ?? 0);
  const isOutdated =
    messages !== undefined && (isError || getSyncedSequence(messages) < newestSequence);

  useEffect(() => {
    if (!isOutdated || isFetching || !isOnline) {
      return;
    }
    const delayMs = isError ? ERROR_RETRY_DELAY_MS : GAP_FETCH_DELAY_MS;
    const timer = setTimeout(() => void refetch(), delayMs);
    return () => clearTimeout(timer);
  }, [isOutdated, isFetching, isOnline, isError, refetch]);

  return query;
}
