import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { MatchResponse } from '@/api/generated';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { TraderName } from '@/components/user/TraderName';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { getTraderName } from '@/utils/traderName';

interface ChatHeaderProps {
  match: MatchResponse;
  onOpenMenu: () => void;
}

export function ChatHeader({ match: { own, partner }, onOpenMenu }: ChatHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();
  const { user } = partner;

  return (
    <ScreenHeader
      bordered={false}
      title={
        <Pressable
          role="button"
          aria-label={t('chat.openProfile', { name: getTraderName(user, t) })}
          disabled={user.isDeleted}
          onPress={() => navigation.navigate('TraderProfile', { userId: user.id })}
          className="min-h-11 flex-row items-center gap-2.5 active:opacity-70"
        >
          {!isNarrow && <Avatar name={user.displayName} />}
          <View className="flex-1">
            <TraderName user={user} variant="button" weight="bold" />
            <View className="flex-row items-center gap-1">
              <ItemTitle title={own.item.title} className="max-w-[48%]" />
              <Icon name="swap-horizontal" size={12} color="muted" />
              <ItemTitle title={partner.item.title} className="flex-1" />
            </View>
          </View>
        </Pressable>
      }
      actions={
        <>
          <IconButton
            icon="shield-outline"
            label={t('safety.guide.title')}
            onPress={() => navigation.navigate('SafetyGuide')}
          />
          <IconButton
            icon="ellipsis-horizontal"
            label={t('common.moreOptions')}
            onPress={onOpenMenu}
          />
        </>
      }
    />
  );
}

function ItemTitle({ title, className }: { title: string; className: string }) {
  return (
    <Text variant="caption" color="muted" numberOfLines={1} className={className}>
      {title}
    </Text>
  );
}
