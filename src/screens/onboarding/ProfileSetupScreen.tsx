import { useTranslation } from 'react-i18next';

import { ProfileFields } from '@/components/account/ProfileFields';
import { useProfileForm } from '@/components/account/useProfileForm';
import { OnboardingLayout } from '@/components/onboarding/OnboardingLayout';
import { StepPanel } from '@/components/onboarding/StepPanel';
import { Button } from '@/components/ui/Button';
import type { RootScreenProps } from '@/navigation/types';
import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/sessionThunks';

export function ProfileSetupScreen({ navigation, route }: RootScreenProps<'ProfileSetup'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const form = useProfileForm({
    initialValues: { displayName: '', cityCode: null, district: null, ageGroup: '' },
    reservedName: route.params?.reservedName,
    onSubmit: (profile) => navigation.navigate('SafetyRules', profile),
  });

  return (
    <OnboardingLayout
      panel={<StepPanel step={2} icon="person" onBack={() => dispatch(signOut())} />}
      title={t('onboarding.profile.title')}
      footer={<Button label={t('common.continue')} onPress={form.submitForm} />}
    >
      <ProfileFields form={form} />
    </OnboardingLayout>
  );
}
