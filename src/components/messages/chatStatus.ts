import type { MatchResponse } from '@/api/generated';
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

/** Returns the stage of a trade, or whose action it waits for, from the viewer's side. */
export function getChatStatus(match: MatchResponse): ChatStatus {
  if (match.state === 'completed' || match.state === 'cancelled') {
    return match.state;
  }
  if (match.readOnly) {
    return 'closed';
  }
  return match.state === 'locked' ? getLockedStatus(match) : getNegotiationStatus(match);
}

function getNegotiationStatus({ own, partner }: MatchResponse): ChatStatus {
  if (own.readSequence === null) {
    return 'newMatch';
  }
  const canAgree = partner.price !== null && !own.agreed;
  return own.price === null || canAgree ? 'yourTurn' : 'waiting';
}

function getLockedStatus({ own, partner, meeting }: MatchResponse): ChatStatus {
  if (own.completed || partner.completed) {
    return own.completed ? 'waiting' : 'yourTurn';
  }
  if (!meeting) {
    return 'locked';
  }
  if (meeting.state === 'accepted') {
    return 'meetingSet';
  }
  return meeting.proposerId === own.user.id ? 'waiting' : 'yourTurn';
}
