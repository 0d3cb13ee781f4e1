import type { ItemCondition } from '@/api/generated';

/** Item conditions from best to worst. */
export const CONDITIONS = ['new', 'like_new', 'good', 'worn'] as const satisfies ItemCondition[];
