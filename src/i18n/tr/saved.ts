import type { saved as english } from '../en/saved';

export const saved: typeof english = {};
