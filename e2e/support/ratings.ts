import type { NewRating } from '@/api/generated';

import type { TestUser } from './fixtures';
import { createMatch, lockPrices } from './trades';

export async function createCompletedMatch(owner: TestUser, sender: TestUser, moderator: TestUser) {
  const match = await createMatch(owner, sender, moderator);
  await lockPrices(owner, sender, match.id);
  await owner.api.post(`/matches/${match.id}/completion`);
  await sender.api.post(`/matches/${match.id}/completion`);
  return match;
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
