import type { MessageResponse } from '@/api/generated';

/** Returns the union in ascending `sequence`. A known message keeps its object identity. */
export function mergeMessages(
  knownMessages: MessageResponse[],
  receivedMessages: readonly MessageResponse[],
): MessageResponse[] {
  const knownSequences = new Set(knownMessages.map((message) => message.sequence));
  const newMessages = receivedMessages.filter(({ sequence }) => !knownSequences.has(sequence));
  if (newMessages.length === 0) {
    return knownMessages;
  }
  return [...knownMessages, ...newMessages].sort((a, b) => a.sequence - b.sequence);
}

/**
 * Returns the last sequence before the first gap in `messages`, or 0 if there are none.
 * The server numbers a chat's messages consecutively, so a gap is a missed message.
 */
export function getSyncedSequence(messages: readonly MessageResponse[]): number {
  const lastSyncedMessage = messages.find(
    (message, index) => messages[index + 1]?.sequence !== message.sequence + 1,
  );
  return lastSyncedMessage?.sequence ?? 0;
}

export function hasOlderMessages([firstMessage]: readonly MessageResponse[]): boolean {
  return firstMessage !== undefined && firstMessage.sequence > 1;
}
