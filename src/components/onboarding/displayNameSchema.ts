import type { TFunction } from 'i18next';
import { z } from 'zod';

import { countCodePoints } from '@/utils/text';

const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 30;

export function createDisplayNameSchema(t: TFunction) {
  const error = t('onboarding.profile.nameLength', {
    min: MIN_DISPLAY_NAME_LENGTH,
    max: MAX_DISPLAY_NAME_LENGTH,
  });
  return z.string({ error }).refine((displayName) => {
    const length = countCodePoints(displayName.trim());
    return length >= MIN_DISPLAY_NAME_LENGTH && length <= MAX_DISPLAY_NAME_LENGTH;
  }, error);
}
