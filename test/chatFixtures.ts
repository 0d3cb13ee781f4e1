import type { MatchResponse, MatchSideResponse, MessageResponse } from '@/api/generated';

import type { TestStore } from './testStore';

export const MATCH_ID = 'match-1';
export const OWN_ID = 'user-own';
export const PARTNER_ID = 'user-partner';
export const MATCH_PATH = `/matches/${MATCH_ID}`;
export const MESSAGES_PATH = `${MATCH_PATH}/messages`;
const CREATED_AT = '2027-01-11T11:00:00Z';

export function createMatchSide(
  userId: string,
  fields: Partial<MatchSideResponse> = {},
): MatchSideResponse {
  return {
    user: {
      id: userId,
      displayName: userId === OWN_ID ? 'Deniz' : 'Elif',
      secureTrader: false,
      completedTrades: 0,
      ratingAverage: null,
      ratingCount: 0,
      isDeleted: false,
    },
    item: { id: `item-${userId}`, title: 'Berjer', band: 2, categoryId: '1', thumbnailUrl: null },
    price: null,
    agreed: false,
    completed: false,
    readSequence: 0,
    ...fields,
  };
}

export function createMatch(fields: Partial<MatchResponse> = {}): MatchResponse {
  return {
    id: MATCH_ID,
    channelId: MATCH_ID,
    revision: 1,
    state: 'negotiating',
    priceVersion: 0,
    priceDifference: null,
    own: createMatchSide(OWN_ID),
    partner: createMatchSide(PARTNER_ID),
    meeting: null,
    readOnly: false,
    lastSequence: 0,
    cancelReason: null,
    createdAt: CREATED_AT,
    lockedAt: null,
    closedAt: null,
    ...fields,
  };
}

/** Creates a text from the partner whose body is `Message <sequence>`. */
export function createMessage(
  sequence: number,
  fields: Partial<MessageResponse> = {},
): MessageResponse {
  return {
    id: `message-${sequence}`,
    matchId: MATCH_ID,
    sequence,
    senderId: PARTNER_ID,
    clientMessageId: null,
    kind: 'text',
    body: `Message ${sequence}`,
    data: null,
    safetySignal: null,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function createMessages(firstSequence: number, lastSequence: number): MessageResponse[] {
  const length = lastSequence - firstSequence + 1;
  return Array.from({ length }, (_, index) => createMessage(firstSequence + index));
}

/** Pages `storedMessages` as the server does. The test may append to that array. */
export function serveMessages({ server }: TestStore, storedMessages: MessageResponse[]): void {
  server.onGet(MESSAGES_PATH).reply(({ params }) => {
    const { afterSequence, beforeSequence = Infinity, limit } = params;
    const matching = storedMessages.filter(
      ({ sequence }) => sequence > (afterSequence ?? 0) && sequence < beforeSequence,
    );
    const isAscending = typeof afterSequence === 'number';
    const results = isAscending ? matching.slice(0, limit) : matching.slice(-limit);
    const cursorMessage = results.at(isAscending ? -1 : 0);
    const nextCursor = matching.length > limit ? String(cursorMessage?.sequence) : null;
    return [200, { results, nextCursor }];
  });
}
