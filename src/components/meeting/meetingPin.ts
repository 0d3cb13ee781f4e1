import type { Coordinates } from '@/adapters/types';
import type { MeetingResponse } from '@/api/generated';

export function getMeetingPin({ lat, lng }: MeetingResponse): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}
