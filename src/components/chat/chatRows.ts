import type { MatchResponse, MessageResponse } from '@/api/generated';
import type { QueuedMessage } from '@/store/sendQueueSlice';
import { hasOlderMessages } from '@/utils/messageHistory';

/** `previousCreatedAt` belongs to the message above, and decides whether a day label is shown. */
export type ChatRow = { key: string } & (
  | { type: 'safetyNotice' | 'greeting' | 'rating' }
  | { type: 'message'; message: MessageResponse; previousCreatedAt: string | undefined }
  | {
      type: 'queued';
      message: QueuedMessage;
      previousCreatedAt: string | undefined;
      isLast: boolean;
    }
);

/** Lists a chat from top to bottom. A queued message keeps its key once the server has stored it. */
export function buildChatRows(
  match: MatchResponse,
  messages: readonly MessageResponse[],
  queuedMessages: readonly QueuedMessage[],
): ChatRow[] {
  const rows: ChatRow[] = [];
  if (!hasOlderMessages(messages)) {
    rows.push({ type: 'safetyNotice', key: 'safetyNotice' });
  }

  let previousCreatedAt: string | undefined;
  const storedKeys = new Set<string>();
  for (const message of messages) {
    const isOwn = message.senderId === match.own.user.id;
    const key = (isOwn ? message.clientMessageId : null) ?? message.id;
    storedKeys.add(key);
    rows.push({ type: 'message', key, message, previousCreatedAt });
    previousCreatedAt = message.createdAt;
    if (message.data?.type === 'completion_marked' && message.data.tradeCompleted) {
      rows.push({ type: 'rating', key: 'rating' });
    }
  }

  // A message whose response was lost is already stored, and still queued.
  const unsentMessages = queuedMessages.filter((queued) => !storedKeys.has(queued.clientMessageId));
  for (const message of unsentMessages) {
    const isLast = message === unsentMessages.at(-1);
    rows.push({ type: 'queued', key: message.clientMessageId, message, previousCreatedAt, isLast });
    previousCreatedAt = message.createdAt;
  }

  if (previousCreatedAt === undefined && !match.readOnly) {
    rows.push({ type: 'greeting', key: 'greeting' });
  }
  return rows;
}
