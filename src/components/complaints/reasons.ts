import type { ComplaintReason } from '@/api/generated';

/** The reasons for a complaint, and for the warning or suspension that upholds one. */
export const COMPLAINT_REASONS: ComplaintReason[] = ['scam', 'fake', 'abusive', 'no_show', 'other'];
