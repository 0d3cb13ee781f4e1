import type { MatchResponse } from '@/api/generated';
import { hasMeetingStarted } from '@/components/meeting/meetingTime';
import type { Tone } from '@/constants/tones';

export const toneByChatStatus = {
  newMatch: 'success',
  yourTurn: 'accent',
  waiting: 'neutral',
  locked: 'gold',
  meetingSet: 'success',
  completed: 'neutral',
  cancelled: 'neutral',
  closed: 'neutral',
} satisfies Record<string, Tone>;

type ChatStatus = keyof typeof toneByChatStatus;

/** Returns whether the match is being negotiated and the viewer has never opened its chat. */
export function isNewMatch({ state, readOnly, own }: MatchResponse): boolean {
  return state === 'negotiating' && !readOnly && own.readSequence === null;
}

/** Returns the stage of a trade, or whose action it waits for, from the viewer's side. */
export function getChatStatus(match: MatchResponse, now: number): ChatStatus {
  if (match.state === 'completed' || match.state === 'cancelled') {
    return match.state;
  }
  if (match.readOnly) {
    return 'closed';
  }
  if (isNewMatch(match)) {
    return 'newMatch';
  }
  return match.state === 'locked' ? getLockedStatus(match, now) : getNegotiationStatus(match);
}

function getNegotiationStatus({ own, partner }: MatchResponse): ChatStatus {
  const canAgree = partner.price !== null && !own.agreed;
  return own.price === null || canAgree ? 'yourTurn' : 'waiting';
}

function getLockedStatus({ own, partner, meeting }: MatchResponse, now: number): ChatStatus {
  if (own.completed || partner.completed) {
    return own.completed ? 'waiting' : 'yourTurn';
  }
  if (meeting?.state === 'accepted') {
    return 'meetingSet';
  }
  if (meeting === null || hasMeetingStarted(meeting, now)) {
    return 'locked';
  }
  return meeting.proposerId === own.user.id ? 'waiting' : 'yourTurn';
}
