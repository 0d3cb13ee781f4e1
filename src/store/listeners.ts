import { createListenerMiddleware, type Middleware } from '@reduxjs/toolkit';

import { startChatListRefresh } from '@/api/chatListRefresh';
import { startOfflineChatSync } from '@/api/offlineChats';

import { startLogoutRetries } from './logoutSender';
import { startReminderCleanup } from './meetingReminders';
import { startQueueSender } from './queueSender';
import type { AppDispatch, RootState } from './types';

/** Creates the middleware for the work that runs whichever screen is open. */
export function createListeners(): Middleware {
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch>();
  startQueueSender(startListening);
  startChatListRefresh(startListening);
  startOfflineChatSync(startListening);
  startReminderCleanup(startListening);
  startLogoutRetries(startListening);
  return middleware;
}
