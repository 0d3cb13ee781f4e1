import type { NewRating } from '@/api/generated';

import type { TestUser } from './fixtures';
import { completeTrade, createMatch } from './trades';

export async function createCompletedMatch(owner: TestUser, sender: TestUser, moderator: TestUser) {
  const match = await createMatch(owner, sender, moderator);
  return completeTrade(owner, sender, match.id);
}

export function rateTrade(rater: TestUser, matchId: string, rating: NewRating) {
  return rater.api.post(`/matches/${matchId}/rating`, rating);
}

/** Completes a trade that both users rate, so that `rating` is public on the profile of `trader`. */
export async function publishRating(
  trader: TestUser,
  rater: TestUser,
  moderator: TestUser,
  rating: NewRating,
) {
  const match = await createCompletedMatch(trader, rater, moderator);
  await rateTrade(rater, match.id, rating);
  await rateTrade(trader, match.id, { score: 5 });
}
