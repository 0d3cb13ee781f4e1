import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '@/hooks/useIsOnline';

import { IconText } from './IconText';

/** Renders only while offline. `underRoundedHeader` extends it behind the header's corners. */
export function OfflineBanner({ underRoundedHeader = false }: { underRoundedHeader?: boolean }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) {
    return null;
  }
  return (
    <View
      role="alert"
      aria-live="polite"
      className={`items-center bg-warning-tint pb-[7px] ${underRoundedHeader ? '-mt-6 pt-[31px]' : 'pt-[7px]'}`}
    >
      <IconText icon="cloud-offline-outline" variant="secondary" weight="semibold" color="warning">
        {t('common.offline')}
      </IconText>
    </View>
  );
}
