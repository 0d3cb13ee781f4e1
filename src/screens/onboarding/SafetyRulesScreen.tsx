import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompleteOnboardingMutation } from '@/api/account';
import { isApiError } from '@/api/errors';
import { OnboardingLayout } from '@/components/onboarding/OnboardingLayout';
import { openLegalPage } from '@/components/onboarding/openLegalPage';
import { StepPanel } from '@/components/onboarding/StepPanel';
import { Button } from '@/components/ui/Button';
import { Checkbox } from '@/components/ui/Checkbox';
import { FeatureRow } from '@/components/ui/FeatureRow';
import { Notice } from '@/components/ui/Notice';
import { RichText } from '@/components/ui/RichText';
import { showErrorToast } from '@/components/ui/toast';
import { useLanguage } from '@/hooks/useLanguage';
import type { RootScreenProps } from '@/navigation/types';

const RULES = [
  { name: 'publicPlace', icon: 'people', tone: 'success' },
  { name: 'noAdvancePayment', icon: 'cash', tone: 'accent' },
  { name: 'inspection', icon: 'search', tone: 'gold' },
  { name: 'responsibility', icon: 'information-circle', tone: 'neutral' },
] as const;

export function SafetyRulesScreen({ navigation, route }: RootScreenProps<'SafetyRules'>) {
  const profile = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const [completeOnboarding] = useCompleteOnboardingMutation();
  const [acceptsRules, setAcceptsRules] = useState(false);

  async function submitProfile(): Promise<void> {
    const { error } = await completeOnboarding({
      onboarding: { ...profile, language, acceptsRules: true },
    });
    if (isApiError(error) && error.code === 'display_name_reserved') {
      navigation.popTo('ProfileSetup', { reservedName: profile.displayName });
    } else if (error) {
      showErrorToast(error);
    }
  }

  return (
    <OnboardingLayout
      panel={<StepPanel step={3} icon="shield-checkmark" onBack={() => navigation.goBack()} />}
      title={t('onboarding.rules.title')}
      footer={
        <>
          <Checkbox
            label={t('onboarding.rules.acceptLabel')}
            checked={acceptsRules}
            onChange={setAcceptsRules}
          >
            <RichText
              i18nKey="onboarding.rules.accept"
              onLinkPress={() => openLegalPage('terms', language)}
            />
          </Checkbox>
          <Button
            label={t('onboarding.rules.start')}
            disabled={!acceptsRules}
            onPress={submitProfile}
          />
        </>
      }
    >
      {profile.isMinor && (
        <Notice tone="warning" icon="people" message={t('onboarding.rules.involveAdult')} />
      )}
      {RULES.map(({ name, icon, tone }) => (
        <FeatureRow
          key={name}
          icon={icon}
          tone={tone}
          title={t(`onboarding.rules.${name}.title`)}
          description={t(`onboarding.rules.${name}.description`)}
        />
      ))}
    </OnboardingLayout>
  );
}
