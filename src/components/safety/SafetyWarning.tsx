import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SafetySignal } from '@/api/generated';
import { Notice } from '@/components/ui/Notice';

interface SafetyWarningProps {
  signal: SafetySignal;
  onComplain: () => void;
}

/** The warning under a received message or request note. */
export function SafetyWarning({ signal, onComplain }: SafetyWarningProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone="warning"
      icon="warning"
      title={t(`safety.signals.${signal}.title`)}
      message={`${t(`safety.signals.${signal}.message`)} ${t('safety.onlyYouSeeThis')}`}
      actions={[
        { label: t('complaints.complain'), onPress: onComplain },
        { label: t('safety.tips'), onPress: () => navigation.navigate('SafetyGuide') },
      ]}
    />
  );
}
