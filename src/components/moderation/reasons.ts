import type { RejectReason } from '@/api/generated';

export const MAX_NOTE_LENGTH = 300;

export const REJECT_REASONS = [
  'prohibited',
  'unclear_photos',
  'not_own_photos',
  'inappropriate',
  'contact_details',
  'wrong_category',
  'wrong_band',
  'duplicate',
  'other',
] as const satisfies RejectReason[];
