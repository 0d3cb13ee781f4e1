import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Chat } from '@/api/generated';
import { describeMessage } from '@/components/chat/describeMessage';
import { ItemPair } from '@/components/item/ItemPair';
import { CountBadge } from '@/components/ui/CountBadge';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { TraderName } from '@/components/user/TraderName';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';
import { formatTimeOrDay } from '@/utils/dates';
import { joinDetails } from '@/utils/text';
import { getTraderName } from '@/utils/traderName';

import { getChatStatus, toneByChatStatus } from './chatStatus';

export function ChatRow({ chat: { match, lastMessage, unreadCount } }: { chat: Chat }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const now = useNow();
  const { own, partner } = match;
  const partnerName = getTraderName(partner.user, t);
  const status = getChatStatus(match, now);
  const statusLabel = t(`messages.status.${status}`);
  const time = formatTimeOrDay(lastMessage?.createdAt ?? match.createdAt, language, now);
  const isUnread = unreadCount > 0 || own.readSequence === null;

  function getPreview(): string {
    if (!lastMessage) {
      return `${own.item.title} ⇄ ${partner.item.title}`;
    }
    const isOwn = lastMessage.senderId === own.user.id;
    const text = describeMessage(lastMessage, isOwn ? null : partnerName, language);
    return isOwn && lastMessage.kind === 'text' ? t('messages.ownMessage', { text }) : text;
  }

  const preview = getPreview();
  const unreadLabel = unreadCount > 0 ? t('messages.unreadCount', { count: unreadCount }) : null;
  return (
    <Pressable
      role="button"
      aria-label={joinDetails(partnerName, statusLabel, unreadLabel, preview, time)}
      onPress={() => navigation.navigate('Chat', { matchId: match.id })}
      className="flex-row items-center gap-3 px-3 py-2.5 active:bg-fill"
    >
      <ItemPair backUrl={partner.item.thumbnailUrl} frontUrl={own.item.thumbnailUrl} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-start gap-2">
          <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
            <TraderName user={partner.user} badge="none" />
            <Pill label={statusLabel} tone={toneByChatStatus[status]} />
          </View>
          <Text variant="caption" color="muted" className="pt-1">
            {time}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text
            variant="secondary"
            weight={isUnread ? 'semibold' : 'regular'}
            color={isUnread ? 'text' : 'muted'}
            numberOfLines={1}
            className="flex-1"
          >
            {preview}
          </Text>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Pressable>
  );
}
