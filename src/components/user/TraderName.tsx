import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { UserSummary } from '@/api/generated';
import { Text, type TextProps } from '@/components/ui/Text';
import { getTraderName } from '@/utils/traderName';

import { SecureTraderBadge } from './SecureTraderBadge';

interface TraderNameProps extends Pick<TextProps, 'variant' | 'weight' | 'color'> {
  user: Pick<UserSummary, 'displayName' | 'secureTrader'>;
  badge?: 'icon' | 'pill' | 'none';
}

export function TraderName({
  user,
  badge = 'icon',
  weight = 'semibold',
  ...textProps
}: TraderNameProps) {
  const { t } = useTranslation();
  return (
    <View
      className={`shrink flex-row items-center ${badge === 'pill' ? 'flex-wrap gap-x-2' : 'gap-1'}`}
    >
      <Text weight={weight} numberOfLines={1} className="shrink" {...textProps}>
        {getTraderName(user, t)}
      </Text>
      {user.secureTrader && badge !== 'none' && <SecureTraderBadge iconOnly={badge === 'icon'} />}
    </View>
  );
}
