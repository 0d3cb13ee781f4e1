import type { RootState, StartListening } from '@/store/types';
import { getSyncedSequence } from '@/utils/messageHistory';

import { chatHistoryApi } from './chatHistory';
import type { MatchResponse } from './generated';
import { inboxApi } from './inbox';
import { cacheMatch, matchesApi } from './matches';

const { getChatHistory } = chatHistoryApi.endpoints;

function isMatchCached(state: RootState, { id, revision }: MatchResponse): boolean {
  const { data: match } = matchesApi.endpoints.getMatch.select({ matchId: id })(state);
  return match !== undefined && match.revision >= revision;
}

function isHistoryCached(state: RootState, { id, lastSequence }: MatchResponse): boolean {
  const { data: messages } = getChatHistory.select(id)(state);
  return messages !== undefined && getSyncedSequence(messages) >= lastSequence;
}

/** Caches the match and the newest messages of each listed chat, so that it opens offline. */
export function startOfflineChatSync(startListening: StartListening): void {
  startListening({
    matcher: inboxApi.endpoints.chats.matchFulfilled,
    async effect({ payload }, listenerApi) {
      listenerApi.cancelActiveListeners();
      const matches = payload.pages.flatMap(({ results }) => results.map(({ match }) => match));
      matches
        .filter((match) => !isMatchCached(listenerApi.getState(), match))
        .forEach((match) => listenerApi.dispatch(cacheMatch(match)));

      // One request at a time, so that the visible screen's requests are not delayed.
      for (const match of matches) {
        if (!isHistoryCached(listenerApi.getState(), match)) {
          const options = { subscribe: false, forceRefetch: true };
          const request = listenerApi.dispatch(getChatHistory.initiate(match.id, options));
          const { isSuccess } = await listenerApi.pause(request);
          if (!isSuccess) {
            return;
          }
        }
      }
    },
  });
}
