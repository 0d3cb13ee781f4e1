import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { toFormikValidate } from 'zod-formik-adapter';

import { LocationFields, type LocationValue } from '@/components/location/LocationFields';
import {
  createDisplayNameSchema,
  MAX_DISPLAY_NAME_LENGTH,
} from '@/components/onboarding/displayNameSchema';
import { OnboardingLayout } from '@/components/onboarding/OnboardingLayout';
import { StepPanel } from '@/components/onboarding/StepPanel';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import type { RootScreenProps } from '@/navigation/types';
import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/sessionThunks';

interface ProfileValues extends LocationValue {
  displayName: string;
  ageGroup: 'adult' | 'minor' | '';
}

export function ProfileSetupScreen({ navigation, route }: RootScreenProps<'ProfileSetup'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const schema = z.object({
    displayName: createDisplayNameSchema(t).refine(
      (displayName) => displayName.trim() !== route.params?.reservedName,
      t('errors.display_name_reserved'),
    ),
    cityCode: z.number({ error: t('onboarding.profile.cityRequired') }),
    ageGroup: z.enum(['adult', 'minor'], { error: t('onboarding.profile.ageRequired') }),
  });
  const form = useFormik<ProfileValues>({
    initialValues: { displayName: '', cityCode: null, district: null, ageGroup: '' },
    validate: toFormikValidate<unknown>(schema),
    onSubmit(values, { setSubmitting }) {
      const { displayName, cityCode, ageGroup } = schema.parse(values);
      navigation.navigate('SafetyRules', {
        displayName: displayName.trim(),
        cityCode,
        district: values.district,
        isMinor: ageGroup === 'minor',
      });
      setSubmitting(false);
    },
  });
  const errors = form.submitCount > 0 ? form.errors : {};
  const isNameReserved = form.values.displayName.trim() === route.params?.reservedName;

  return (
    <OnboardingLayout
      panel={<StepPanel step={2} icon="person" onBack={() => dispatch(signOut())} />}
      title={t('onboarding.profile.title')}
      footer={<Button label={t('common.continue')} onPress={form.submitForm} />}
    >
      <TextField
        label={t('onboarding.profile.name')}
        hint={t('onboarding.profile.nameHint')}
        error={isNameReserved ? t('errors.display_name_reserved') : errors.displayName}
        value={form.values.displayName}
        onChangeText={form.handleChange('displayName')}
        maxCodePoints={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="given-name"
      />
      <LocationFields
        value={form.values}
        cityError={errors.cityCode}
        onChange={({ cityCode, district }) =>
          void form.setValues({ ...form.values, cityCode, district })
        }
      />
      <Field
        label={t('onboarding.profile.age')}
        hint={t('onboarding.profile.ageHint')}
        error={errors.ageGroup}
      >
        <SegmentedControl
          options={[
            { value: 'adult', label: t('onboarding.profile.adult') },
            { value: 'minor', label: t('onboarding.profile.minor') },
          ]}
          value={form.values.ageGroup}
          onChange={(ageGroup) => void form.setFieldValue('ageGroup', ageGroup)}
        />
      </Field>
    </OnboardingLayout>
  );
}
