import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TraderProfile } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { Gradient } from '@/components/ui/Gradient';
import { Text } from '@/components/ui/Text';
import { ProfileStats } from '@/components/user/ProfileStats';
import { SecureTraderBadge } from '@/components/user/SecureTraderBadge';
import { useCities } from '@/hooks/useCities';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useLanguage } from '@/hooks/useLanguage';
import { formatMonthYear } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { getTraderName } from '@/utils/traderName';

export function TraderCard({ trader }: { trader: TraderProfile }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { getCityName } = useCities();
  const isShortWindow = useIsShortWindow();
  const memberSince = t('ratings.profile.memberSince', {
    date: formatMonthYear(trader.createdAt, language),
  });

  return (
    <Gradient className="gap-3.5 rounded-header p-4">
      <View className="flex-row items-center gap-3">
        <Avatar name={trader.displayName} size={isShortWindow ? 44 : 56} />
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Text
              variant={isShortWindow ? 'heading' : 'subtitle'}
              role="heading"
              color="onPrimary"
              className="max-w-full"
            >
              {getTraderName(trader, t)}
            </Text>
            {trader.secureTrader && <SecureTraderBadge />}
          </View>
          <Text variant="secondary" color="onPrimary">
            {joinDetails(getCityName(trader.cityCode), memberSince)}
          </Text>
        </View>
      </View>
      <ProfileStats user={trader} activeItemCount={trader.activeItemCount} />
    </Gradient>
  );
}
