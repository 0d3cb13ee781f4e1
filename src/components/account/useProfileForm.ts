import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { toFormikValidate } from 'zod-formik-adapter';

import type { Onboarding } from '@/api/generated';
import type { LocationValue } from '@/components/location/locationValue';
import { countCodePoints } from '@/utils/text';

const MIN_DISPLAY_NAME_LENGTH = 2;
export const MAX_DISPLAY_NAME_LENGTH = 30;
export const AGE_GROUPS = ['adult', 'minor'] as const;

export type Profile = Omit<Onboarding, 'language' | 'acceptsRules'>;

interface ProfileValues extends LocationValue {
  displayName: string;
  ageGroup: (typeof AGE_GROUPS)[number] | '';
}

interface ProfileFormOptions {
  initialValues: ProfileValues;
  /** The last name that the server refused as staff-like. */
  reservedName: string | undefined;
  onSubmit: (profile: Profile) => unknown;
}

function hasValidLength(displayName: string): boolean {
  const length = countCodePoints(displayName);
  return length >= MIN_DISPLAY_NAME_LENGTH && length <= MAX_DISPLAY_NAME_LENGTH;
}

/** The state and rules of the profile form, for onboarding and for later edits. */
export function useProfileForm({ initialValues, reservedName, onSubmit }: ProfileFormOptions) {
  const { t } = useTranslation();
  const lengthError = t('onboarding.profile.nameLength', {
    min: MIN_DISPLAY_NAME_LENGTH,
    max: MAX_DISPLAY_NAME_LENGTH,
  });
  const schema = z.object({
    displayName: z
      .string({ message: lengthError })
      .trim()
      .refine(hasValidLength, lengthError)
      .pipe(z.string().regex(/[\p{L}\p{N}]/u, t('onboarding.profile.nameWithoutLetter'))),
    cityCode: z.number({ message: t('onboarding.profile.cityRequired') }),
    ageGroup: z.enum(AGE_GROUPS, { message: t('onboarding.profile.ageRequired') }),
  });
  const form = useFormik<ProfileValues>({
    initialValues,
    validate: toFormikValidate<unknown>(schema),
    async onSubmit(values) {
      const { displayName, cityCode, ageGroup } = schema.parse(values);
      if (displayName !== reservedName) {
        const { district } = values;
        await onSubmit({ displayName, cityCode, district, isMinor: ageGroup === 'minor' });
      }
    },
  });

  const isNameReserved = form.values.displayName.trim() === reservedName;
  const visibleErrors: typeof form.errors = {
    ...(form.submitCount > 0 && form.errors),
    ...(isNameReserved && { displayName: t('errors.display_name_reserved') }),
  };
  return { ...form, visibleErrors };
}
