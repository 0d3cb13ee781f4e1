import { useTranslation } from 'react-i18next';

import { LaunchLayout } from '@/components/onboarding/LaunchLayout';
import { EmptyState } from '@/components/ui/EmptyState';

/** Replaces the navigator after an error during rendering. */
export function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation();
  return (
    <LaunchLayout>
      <EmptyState
        icon="construct"
        tone="warning"
        title={t('onboarding.crash.title')}
        message={t('onboarding.crash.message')}
        action={{ label: t('onboarding.crash.restart'), icon: 'refresh', onPress: onRestart }}
      />
    </LaunchLayout>
  );
}
