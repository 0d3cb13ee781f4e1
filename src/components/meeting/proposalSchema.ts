import type { TFunction } from 'i18next';
import { z } from 'zod';

import { toIstanbulTime } from '@/utils/dates';
import { countCodePoints } from '@/utils/text';

const MIN_PLACE_NAME_LENGTH = 3;
const MAX_PLACE_NAME_LENGTH = 80;
const MAX_LEAD_DAYS = 90;

export function isPlaceNameValid(placeName: string): boolean {
  const length = countCodePoints(placeName.trim());
  return length >= MIN_PLACE_NAME_LENGTH && length <= MAX_PLACE_NAME_LENGTH;
}

/** Returns the end of the last day that lies wholly within the server's limit. */
export function getLatestStart(now: number): Date {
  return toIstanbulTime(now)
    .add(MAX_LEAD_DAYS - 1, 'days')
    .endOf('day')
    .toDate();
}

export function createProposalSchema(t: TFunction) {
  return z.object({
    placeName: z
      .string()
      .refine(
        isPlaceNameValid,
        t('meeting.form.placeLength', { min: MIN_PLACE_NAME_LENGTH, max: MAX_PLACE_NAME_LENGTH }),
      ),
    startsAt: z
      .number()
      .refine((startsAt) => startsAt > Date.now(), t('meeting.form.timePassed'))
      .refine(
        (startsAt) => startsAt <= getLatestStart(Date.now()).getTime(),
        t('meeting.form.timeTooFar', { count: MAX_LEAD_DAYS }),
      ),
  });
}
