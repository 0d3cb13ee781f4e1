import type { meeting as english } from '../en/meeting';

export const meeting: typeof english = {};
