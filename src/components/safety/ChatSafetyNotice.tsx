import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { joinClassNames } from '@/utils/classNames';

import { MinorNotice } from './MinorNotice';

/** The two main rules with which every chat opens. */
export function ChatSafetyNotice({ className }: { className?: string }) {
  const { t } = useTranslation();
  return (
    <View className={joinClassNames('gap-2', className)}>
      <Notice tone="gold" icon="shield-checkmark" message={t('safety.mainRules')} />
      <MinorNotice />
    </View>
  );
}
