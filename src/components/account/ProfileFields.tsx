import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LocationFields } from '@/components/location/LocationFields';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';

import { AGE_GROUPS, MAX_DISPLAY_NAME_LENGTH, type useProfileForm } from './useProfileForm';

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
        <View
          role="radiogroup"
          aria-label={t('onboarding.profile.age')}
          className="-my-1 flex-row gap-2"
        >
          {AGE_GROUPS.map((ageGroup) => (
            <View key={ageGroup} className="flex-1">
              <Chip
                grow
                label={t(`onboarding.profile.${ageGroup}`)}
                selected={form.values.ageGroup === ageGroup}
                onPress={() => void form.setFieldValue('ageGroup', ageGroup)}
              />
            </View>
          ))}
        </View>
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
