import type { ItemDetail, MatchResponse, Me } from '@/api/generated';

import type { TestUser } from './fixtures';

export function fetchMe(user: TestUser): Promise<Me> {
  return user.api.get('/me');
}

export function fetchItem(user: TestUser, itemId: string): Promise<ItemDetail> {
  return user.api.get(`/items/${itemId}`);
}

export function fetchMatch(user: TestUser, matchId: string): Promise<MatchResponse> {
  return user.api.get(`/matches/${matchId}`);
}
