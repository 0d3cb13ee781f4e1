import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';

export function SecureTraderBadge({ iconOnly = false }: { iconOnly?: boolean }) {
  const { t } = useTranslation();
  const label = t('common.user.secureTrader');
  return iconOnly ? (
    <View accessible role="img" aria-label={label}>
      <Icon name="shield-checkmark" size={15} color="gold" />
    </View>
  ) : (
    <Pill tone="gold" icon="shield-checkmark" label={label} />
  );
}
