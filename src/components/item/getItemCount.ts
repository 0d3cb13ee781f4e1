import type { ItemCounts, ItemState } from '@/api/generated';

/** Returns the total if `state` is undefined. */
export function getItemCount(counts: ItemCounts, state: ItemState | undefined): number {
  return counts[state === 'pending_review' ? 'pendingReview' : (state ?? 'total')];
}
