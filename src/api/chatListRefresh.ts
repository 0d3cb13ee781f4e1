import { createAction } from '@reduxjs/toolkit';

import type { StartListening } from '@/store/types';

import { baseApi } from './baseApi';

/** Long enough to cover a message, its `match:update` and the read receipt that answers it. */
export const CHAT_LIST_REFRESH_DELAY_MS = 500;

export const chatChanged = createAction('socket/chatChanged');

/** Refetches the chat list and the inbox once for all `chatChanged` actions within the delay. */
export function startChatListRefresh(startListening: StartListening): void {
  startListening({
    actionCreator: chatChanged,
    async effect(_action, listenerApi) {
      listenerApi.unsubscribe();
      await listenerApi.delay(CHAT_LIST_REFRESH_DELAY_MS);
      listenerApi.subscribe();
      listenerApi.dispatch(baseApi.util.invalidateTags(['Matches']));
    },
  });
}
