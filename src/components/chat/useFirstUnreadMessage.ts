import { useState } from 'react';

import type { MatchResponse, MessageResponse } from '@/api/generated';

/** Returns the first message that was already unread when the chat was opened. */
export function useFirstUnreadMessage(
  { own }: MatchResponse,
  messages: readonly MessageResponse[],
): MessageResponse | undefined {
  const [readSequence] = useState(own.readSequence);
  const [openedAt] = useState(Date.now);
  if (readSequence === null) {
    return undefined;
  }
  const message = messages.find(
    ({ sequence, senderId }) => sequence > readSequence && senderId !== own.user.id,
  );
  return message && Date.parse(message.createdAt) < openedAt ? message : undefined;
}
