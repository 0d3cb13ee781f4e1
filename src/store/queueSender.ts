import { isAnyOf } from '@reduxjs/toolkit';

import { receiveMessage } from '@/api/chatHistory';
import { isApiError, type ApiError } from '@/api/errors';
import { generatedApi } from '@/api/generated';

import { signedIn } from './authSlice';
import { connectivityChanged } from './networkSlice';
import { messageQueued, messageRefused, type QueuedMessage } from './sendQueueSlice';
import type { AppThunk, RootState, StartListening } from './types';

const RETRY_BASE_DELAY_MS = 1_000;
const RETRY_MAX_DELAY_MS = 30_000;

const endsRetryDelay = isAnyOf(
  connectivityChanged,
  generatedApi.internalActions.onOnline,
  messageQueued,
  signedIn,
);

function selectNextMessage({ auth, network, sendQueue }: RootState): QueuedMessage | undefined {
  const canSend = auth.status === 'signedIn' && network.isOnline;
  return canSend ? sendQueue.find((message) => message.error === null) : undefined;
}

function isRefusal({ status }: ApiError): boolean {
  return status !== null && status >= 400 && status < 500 && status !== 401 && status !== 429;
}

/** Sends `message` once. Resolves to false if the failure is temporary. */
function sendQueuedMessage(message: QueuedMessage): AppThunk<Promise<boolean>> {
  const { matchId, clientMessageId, body } = message;
  return async (dispatch) => {
    const { data, error } = await dispatch(
      generatedApi.endpoints.sendMessage.initiate(
        { matchId, newMessage: { clientMessageId, body } },
        { track: false },
      ),
    );
    if (data) {
      await dispatch(receiveMessage(data));
      return true;
    }
    if (isApiError(error) && isRefusal(error)) {
      dispatch(messageRefused({ clientMessageId, error }));
      return true;
    }
    return false;
  };
}

/** Sends the queue, one message at a time, whenever it can. */
export function startQueueSender(startListening: StartListening): void {
  startListening({
    predicate: (_action, state) => selectNextMessage(state) !== undefined,
    async effect(_action, listenerApi) {
      // A second loop would break the order.
      listenerApi.unsubscribe();
      let delayMs = RETRY_BASE_DELAY_MS;
      let message: QueuedMessage | undefined;
      while ((message = selectNextMessage(listenerApi.getState()))) {
        if (await listenerApi.dispatch(sendQueuedMessage(message))) {
          delayMs = RETRY_BASE_DELAY_MS;
        } else {
          await listenerApi.condition(endsRetryDelay, delayMs);
          delayMs = Math.min(delayMs * 2, RETRY_MAX_DELAY_MS);
        }
      }
      listenerApi.subscribe();
    },
  });
}
