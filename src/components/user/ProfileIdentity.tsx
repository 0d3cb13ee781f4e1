import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { UserSummary } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { LightSchemeView } from '@/components/ui/ThemeProvider';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { getTraderName } from '@/utils/traderName';

import { SecureTraderBadge } from './SecureTraderBadge';

interface ProfileIdentityProps {
  user: Pick<UserSummary, 'displayName' | 'secureTrader'>;
  /** The line under the name, such as the location. */
  details: string;
}

/** A user's avatar, name and badge, for the gradient. */
export function ProfileIdentity({ user, details }: ProfileIdentityProps) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  return (
    <LightSchemeView className="flex-row items-center gap-3">
      <Avatar name={user.displayName} size={isShortWindow ? 46 : 58} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text
            variant={isShortWindow ? 'heading' : 'subtitle'}
            role="heading"
            color="onPrimary"
            maxFontSizeMultiplier={1.15}
            className="max-w-full"
          >
            {getTraderName(user, t)}
          </Text>
          {user.secureTrader && <SecureTraderBadge />}
        </View>
        <Text variant="secondary" color="onPrimary">
          {details}
        </Text>
      </View>
    </LightSchemeView>
  );
}
