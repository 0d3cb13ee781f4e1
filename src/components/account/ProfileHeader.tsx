import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Me } from '@/api/generated';
import { useCountOwnItemsQuery } from '@/api/items';
import { getItemCount } from '@/components/item/getItemCount';
import { Avatar } from '@/components/ui/Avatar';
import { GradientHeader } from '@/components/ui/GradientHeader';
import { Text } from '@/components/ui/Text';
import { ProfileStats } from '@/components/user/ProfileStats';
import { SecureTraderBadge } from '@/components/user/SecureTraderBadge';
import { useCities } from '@/hooks/useCities';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

export function ProfileHeader({ user }: { user: Me }) {
  const navigation = useNavigation();
  const { formatLocation } = useCities();
  const { data: itemCounts } = useCountOwnItemsQuery();
  const isShortWindow = useIsShortWindow();

  const identity = (
    <View className="flex-1 flex-row items-center gap-3.5 py-2">
      <Avatar name={user.displayName} size={isShortWindow ? 48 : 60} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View className="max-w-full">
          <Text
            variant={isShortWindow ? 'heading' : 'subtitle'}
            role="heading"
            color="onPrimary"
            numberOfLines={2}
          >
            {user.displayName}
          </Text>
          <Text variant="secondary" color="onGradientMuted" numberOfLines={1}>
            {user.cityCode !== null && formatLocation(user.cityCode, user.district)}
          </Text>
        </View>
        {user.secureTrader && <SecureTraderBadge />}
      </View>
    </View>
  );

  return (
    <GradientHeader title={identity}>
      <ProfileStats
        user={user}
        activeItemCount={itemCounts && getItemCount(itemCounts, 'active')}
        actions={{
          trades: () => navigation.navigate('TradeHistory'),
          rating: () => navigation.navigate('TraderProfile', { userId: user.id, tab: 'ratings' }),
          activeItems: () => navigation.navigate('MyItems', { state: 'active' }),
        }}
      />
    </GradientHeader>
  );
}
