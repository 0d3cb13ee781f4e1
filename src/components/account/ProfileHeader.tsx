import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Me } from '@/api/generated';
import { useCountOwnItemsQuery } from '@/api/items';
import { getItemCount } from '@/components/item/getItemCount';
import { GradientHeader } from '@/components/ui/GradientHeader';
import { ProfileIdentity } from '@/components/user/ProfileIdentity';
import { ProfileStats } from '@/components/user/ProfileStats';
import { useCities } from '@/hooks/useCities';

export function ProfileHeader({ user }: { user: Me }) {
  const navigation = useNavigation();
  const { formatLocation } = useCities();
  const { data: itemCounts } = useCountOwnItemsQuery();
  const location = user.cityCode === null ? '' : formatLocation(user.cityCode, user.district);

  const identity = (
    <View className="flex-1 py-2">
      <ProfileIdentity user={user} details={location} />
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
