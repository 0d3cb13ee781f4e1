import { createAction } from '@reduxjs/toolkit';

import { matchReported } from '@/store/celebrationSlice';
import type { AppThunk } from '@/store/types';

import { cacheCurrentUser } from './account';
import { receiveMessage } from './chatHistory';
import { chatChanged } from './chatListRefresh';
import { generatedApi, type ItemUpdate, type SocketEvents } from './generated';
import { cacheMatch } from './matches';
import { getRatingTags } from './ratings';
import { TAG_TYPES } from './tags';
import { getRequestTags } from './tradeRequests';

type EventPayloads = SocketEvents & { resync: unknown };
type EventName = keyof EventPayloads;

const { invalidateTags } = generatedApi.util;

/** Tells the interface that one of the user's own items has changed. */
export const itemUpdated = createAction<ItemUpdate>('socket/itemUpdated');

/** Maps each socket event to the thunk that brings the cache up to date. */
const eventHandlers: { [Name in EventName]: (payload: EventPayloads[Name]) => AppThunk } = {
  'message:new': (message) => (dispatch) => {
    void dispatch(receiveMessage(message));
    dispatch(chatChanged());
  },

  'match:update': (match) => (dispatch) => {
    dispatch(cacheMatch(match));
    if (match.state === 'completed') {
      // The server also sends this event when either user rates the trade.
      dispatch(invalidateTags(['Meetings', ...getRatingTags(match.id)]));
    }
    dispatch(chatChanged());
  },

  // The `match:update` that follows carries the meeting itself.
  'meeting:update': () => (dispatch) => {
    dispatch(invalidateTags(['Meetings']));
  },

  'request:new': (request) => (dispatch) => {
    dispatch(invalidateTags(getRequestTags(request)));
  },

  'request:update': (request) => (dispatch, getState) => {
    dispatch(invalidateTags(getRequestTags(request)));
    const { matchId, fromUser, offeredItem, targetItem } = request;
    if (matchId !== null) {
      const isSender = fromUser.id === generatedApi.endpoints.getMe.select()(getState()).data?.id;
      const [ownItem, partnerItem] = isSender
        ? [offeredItem, targetItem]
        : [targetItem, offeredItem];
      dispatch(matchReported({ matchId, itemTitles: [ownItem.title, partnerItem.title] }));
    }
  },

  'item:update': (item) => (dispatch) => {
    // The feed depends on the bands of the user's active items.
    dispatch(invalidateTags(['OwnItems', 'Feed', { type: 'Item', id: item.id }]));
    dispatch(itemUpdated(item));
  },

  'user:update': (user) => (dispatch) => {
    dispatch(cacheCurrentUser(user));
  },

  resync: () => (dispatch) => {
    // Invalidation would delete the offline copy of each closed chat's match.
    dispatch(invalidateTags(TAG_TYPES.filter((tagType) => tagType !== 'Match')));
    // Refetches the subscribers that set `refetchOnReconnect`.
    dispatch(generatedApi.internalActions.onOnline());
  },
};

function isEventName(name: string): name is EventName {
  return name in eventHandlers;
}

/** Ignores an unknown `name`, which a newer server may send. */
export function handleSocketEvent(name: string, payload: unknown): AppThunk {
  return (dispatch) => {
    if (isEventName(name)) {
      dispatch(eventHandlers[name](payload as never));
    }
  };
}
