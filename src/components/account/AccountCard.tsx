import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Me } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { formatIdentifier } from '@/utils/identifier';

/** Shows which account is signed in, and opens the profile editor. */
export function AccountCard({ user, onPress }: { user: Me; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Card className="flex-row items-center gap-3 p-3" onPress={onPress}>
      <Avatar name={user.displayName} size={52} />
      <View className="flex-1 gap-0.5">
        <Text variant="heading" numberOfLines={1}>
          {user.displayName}
        </Text>
        <Text variant="secondary" color="muted" numberOfLines={1} ellipsizeMode="middle">
          {formatIdentifier(user.identifier)}
        </Text>
        <Text variant="secondary" weight="semibold" color="accent">
          {t('profile.edit.title')}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Card>
  );
}
