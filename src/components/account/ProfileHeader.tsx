import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Me } from '@/api/generated';
import { useCountOwnItemsQuery } from '@/api/items';
import { getItemCount } from '@/components/item/ItemStateChips';
import { Avatar } from '@/components/ui/Avatar';
import { GradientHeader } from '@/components/ui/GradientHeader';
import { Text } from '@/components/ui/Text';
import { SecureTraderBadge } from '@/components/user/SecureTraderBadge';
import { useCities } from '@/hooks/useCities';
import { useLanguage } from '@/hooks/useLanguage';
import { formatNumber, formatRating } from '@/utils/money';

interface StatTileProps {
  label: string;
  /** Undefined while the value is unknown. */
  value: string | undefined;
  onPress: () => void;
}

function StatTile({ label, value = '–', onPress }: StatTileProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-1 items-center rounded-control bg-glass px-1 py-2 active:opacity-70"
    >
      <Text variant="heading" color="onPrimary" tabular>
        {value}
      </Text>
      <Text variant="caption" color="onPrimary" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}

export function ProfileHeader({ user }: { user: Me }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { formatLocation } = useCities();
  const { data: itemCounts } = useCountOwnItemsQuery();

  const identity = (
    <View className="flex-1 flex-row items-center gap-3.5 py-2">
      <Avatar name={user.displayName} size={60} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View className="max-w-full">
          <Text variant="subtitle" role="heading" color="onPrimary" numberOfLines={2}>
            {user.displayName}
          </Text>
          <Text variant="secondary" color="onGradientMuted">
            {user.cityCode !== null && formatLocation(user.cityCode, user.district)}
          </Text>
        </View>
        {user.secureTrader && <SecureTraderBadge />}
      </View>
    </View>
  );

  return (
    <GradientHeader title={identity}>
      <View className="flex-row gap-2">
        <StatTile
          label={t('profile.stats.trades')}
          value={formatNumber(user.completedTrades, language)}
          onPress={() => navigation.navigate('TradeHistory')}
        />
        <StatTile
          label={t('profile.stats.rating')}
          value={user.ratingAverage ? formatRating(user.ratingAverage, language) : undefined}
          onPress={() => navigation.navigate('TraderProfile', { userId: user.id })}
        />
        <StatTile
          label={t('profile.stats.activeItems')}
          value={itemCounts && formatNumber(getItemCount(itemCounts, 'active'), language)}
          onPress={() => navigation.navigate('MyItems', { state: 'active' })}
        />
      </View>
    </GradientHeader>
  );
}
