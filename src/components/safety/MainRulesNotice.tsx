import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';

import { MinorNotice } from './MinorNotice';

/** The two main safety rules, and the additional one for a user under 18. */
export function MainRulesNotice() {
  const { t } = useTranslation();
  return (
    <View className="gap-2">
      <Notice tone="gold" icon="shield-checkmark" message={t('safety.mainRules')} />
      <MinorNotice />
    </View>
  );
}
