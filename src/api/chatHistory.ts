import { current } from '@reduxjs/toolkit';

import { messageDelivered } from '@/store/sendQueueSlice';
import type { AppThunk, RootState } from '@/store/types';
import { getSyncedSequence, mergeMessages } from '@/utils/messageHistory';

import type { ApiRequest } from './baseApi';
import { cacheResponse } from './cacheResponse';
import {
  generatedApi,
  type ListMessagesApiArg,
  type MessageResponse,
  type PageMessageResponse,
} from './generated';

const PAGE_SIZE = 50;

function createPageRequest({ matchId, ...params }: ListMessagesApiArg): ApiRequest {
  return {
    url: `/matches/${encodeURIComponent(matchId)}/messages`,
    params: { ...params, limit: PAGE_SIZE },
  };
}

function selectCachedMessages(state: RootState, matchId: string): MessageResponse[] {
  return chatHistoryApi.endpoints.getChatHistory.select(matchId)(state).data ?? [];
}

export const chatHistoryApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    /** One chat's loaded messages. A first fetch gets the newest page; a refetch, what was missed. */
    getChatHistory: build.query<MessageResponse[], string>({
      async queryFn(matchId, { getState }, _extraOptions, sendRequest) {
        const cachedMessages = selectCachedMessages(getState() as RootState, matchId);
        const isFirstFetch = cachedMessages.length === 0;
        const messages: MessageResponse[] = [];
        let afterSequence = isFirstFetch ? null : getSyncedSequence(cachedMessages);
        do {
          const { data, error } = await sendRequest(createPageRequest({ matchId, afterSequence }));
          if (error) {
            return { error };
          }
          const { results, nextCursor } = data as PageMessageResponse;
          messages.push(...results);
          afterSequence = isFirstFetch || nextCursor === null ? null : Number(nextCursor);
        } while (afterSequence !== null);
        return { data: messages };
      },
      merge: (cachedMessages, messages) => mergeMessages(current(cachedMessages), messages),
      keepUnusedDataFor: Infinity,
    }),

    loadOlderMessages: build.mutation<PageMessageResponse, ListMessagesApiArg>({
      query: createPageRequest,
      onQueryStarted: cacheResponse(({ results }, { matchId }) => cacheMessages(matchId, results)),
    }),
  }),
});

function cacheMessages(matchId: string, messages: MessageResponse[]): AppThunk<unknown> {
  return chatHistoryApi.util.updateQueryData('getChatHistory', matchId, (cachedMessages) =>
    mergeMessages(current(cachedMessages), messages),
  );
}

/** Adds `message`, from the socket or a send's response, to its chat. */
export function receiveMessage(message: MessageResponse): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { matchId, clientMessageId } = message;
    const { getChatHistory, getMatch } = chatHistoryApi.endpoints;
    if (getChatHistory.select(matchId)(getState()).data === undefined) {
      // Makes the chat readable offline. A fetch that is already running may predate `message`.
      void dispatch(getMatch.initiate({ matchId }, { subscribe: false }));
      await dispatch(getChatHistory.initiate(matchId, { subscribe: false }));
    }
    dispatch(cacheMessages(matchId, [message]));
    if (clientMessageId !== null) {
      dispatch(messageDelivered(clientMessageId));
    }
  };
}

export const { useGetChatHistoryQuery, useLoadOlderMessagesMutation, useMarkReadMutation } =
  chatHistoryApi;
