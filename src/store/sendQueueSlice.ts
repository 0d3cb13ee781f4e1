import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';

import type { ApiError } from '@/api/errors';

export interface QueuedMessage {
  /** The idempotency key, constant across retries and restarts. */
  clientMessageId: string;
  matchId: string;
  body: string;
  createdAt: string;
  /** The server's refusal. The sender skips the message until the user retries it. */
  error: ApiError | null;
}

function removeMessage(queue: QueuedMessage[], { payload: id }: PayloadAction<string>) {
  const index = queue.findIndex((message) => message.clientMessageId === id);
  if (index !== -1) {
    queue.splice(index, 1);
  }
}

/** The text messages that the server has not stored yet, in sending order. */
export const sendQueueSlice = createSlice({
  name: 'sendQueue',
  initialState: (): QueuedMessage[] => [],
  reducers: {
    messageQueued: {
      prepare: (matchId: string, body: string): { payload: QueuedMessage } => ({
        payload: {
          clientMessageId: randomUUID(),
          matchId,
          body,
          createdAt: new Date().toISOString(),
          error: null,
        },
      }),
      reducer(queue, { payload: message }: PayloadAction<QueuedMessage>) {
        queue.push(message);
      },
    },
    messageRefused(
      queue,
      { payload }: PayloadAction<Pick<QueuedMessage, 'clientMessageId' | 'error'>>,
    ) {
      const message = queue.find((queued) => queued.clientMessageId === payload.clientMessageId);
      if (message) {
        message.error = payload.error;
      }
    },
    messageRetried: (queue, { payload: message }: PayloadAction<QueuedMessage>) => [
      ...queue.filter((queued) => queued.clientMessageId !== message.clientMessageId),
      { ...message, error: null },
    ],
    messageDelivered: removeMessage,
    messageDiscarded: removeMessage,
  },
});

export const { messageQueued, messageRefused, messageRetried, messageDelivered, messageDiscarded } =
  sendQueueSlice.actions;
