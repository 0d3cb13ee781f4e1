import type { ItemCondition } from '@/api/generated';

/** Item conditions from best to worst. */
export const CONDITIONS: readonly ItemCondition[] = ['new', 'like_new', 'good', 'worn'];
