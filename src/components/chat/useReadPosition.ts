import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useMarkReadMutation } from '@/api/chatHistory';
import type { MatchResponse, MessageResponse } from '@/api/generated';
import { useIsAppInForeground } from '@/hooks/useIsAppInForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getSyncedSequence } from '@/utils/messageHistory';

/** Advances the read position while the newest message is on screen. Returns the unread count. */
export function useReadPosition(
  { id: matchId, own }: MatchResponse,
  messages: readonly MessageResponse[],
  isAtBottom: boolean,
): number {
  const [markRead] = useMarkReadMutation({ selectFromResult: () => ({}) });
  const isFocused = useIsFocused();
  const isInForeground = useIsAppInForeground();
  const isOnline = useIsOnline();

  const sequence = getSyncedSequence(messages);
  const unreadCount = messages.filter(
    (message) => message.sequence > (own.readSequence ?? 0) && message.senderId !== own.user.id,
  ).length;
  const isVisible = isAtBottom && isFocused && isInForeground;
  const shouldMark = isVisible && isOnline && (unreadCount > 0 || own.readSequence === null);

  useEffect(() => {
    if (shouldMark) {
      void markRead({ matchId, readPosition: { sequence } });
    }
  }, [shouldMark, markRead, matchId, sequence]);

  return unreadCount;
}
