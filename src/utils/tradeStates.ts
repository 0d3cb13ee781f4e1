import type { ItemCard, MatchResponse } from '@/api/generated';

/** Returns whether the trade is neither completed nor cancelled. */
export function isMatchOpen({ state }: MatchResponse): boolean {
  return state === 'negotiating' || state === 'locked';
}

export function isItemEditable({ state }: ItemCard): boolean {
  return state !== 'matched' && state !== 'traded';
}
