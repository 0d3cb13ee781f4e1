import { useTranslation } from 'react-i18next';

import { LocationFields } from '@/components/location/LocationFields';
import { Field } from '@/components/ui/Field';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';

import { MAX_DISPLAY_NAME_LENGTH, type useProfileForm } from './useProfileForm';

export function ProfileFields({ form }: { form: ReturnType<typeof useProfileForm> }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('onboarding.profile.name')}
        hint={t('onboarding.profile.nameHint')}
        error={form.visibleErrors.displayName}
        value={form.values.displayName}
        onChangeText={form.handleChange('displayName')}
        maxCodePoints={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="given-name"
      />
      <Field
        label={t('onboarding.profile.age')}
        hint={t('onboarding.profile.ageHint')}
        error={form.visibleErrors.ageGroup}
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
      <LocationFields
        value={form.values}
        cityError={form.visibleErrors.cityCode}
        onChange={({ cityCode, district }) =>
          void form.setValues({ ...form.values, cityCode, district })
        }
      />
    </>
  );
}
