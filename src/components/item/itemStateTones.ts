import type { ItemState } from '@/api/generated';
import type { Tone } from '@/constants/tones';

export const itemStateTones: Record<ItemState, Tone> = {
  pending_review: 'warning',
  active: 'success',
  rejected: 'accent',
  matched: 'accent',
  traded: 'neutral',
  withdrawn: 'neutral',
};
