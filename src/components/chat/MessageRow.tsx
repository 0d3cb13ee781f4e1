import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MatchResponse, MessageResponse } from '@/api/generated';
import { MeetingMessage } from '@/components/meeting/MeetingMessage';
import { LockedSummary } from '@/components/price/LockedSummary';
import { SafetyWarning } from '@/components/safety/SafetyWarning';
import { Divider } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

import { DayLabel } from './DayLabel';
import { EventLine } from './EventLine';
import { MessageBubble } from './MessageBubble';

interface MessageRowProps {
  message: MessageResponse;
  previousCreatedAt: string | undefined;
  /** Null when the viewer sent `message`. */
  senderName: string | null;
  isReadByPartner: boolean;
  isFirstUnread: boolean;
  /** Given only if `isCardMessage(message)`, so that a match update re-renders no other row. */
  match: MatchResponse | undefined;
  onComplain: () => void;
}

export function isCardMessage({ data }: MessageResponse): boolean {
  return data?.type === 'prices_locked' || data?.type === 'meeting_changed';
}

export const MessageRow = memo(function MessageRow(props: MessageRowProps) {
  const { message, previousCreatedAt, isFirstUnread, onComplain } = props;
  const { safetySignal } = message;
  return (
    <View className="gap-1.5 px-4 pb-1.5">
      <DayLabel createdAt={message.createdAt} previousCreatedAt={previousCreatedAt} />
      {isFirstUnread && <UnreadDivider />}
      <MessageContent {...props} />
      {safetySignal && <SafetyWarning signal={safetySignal} onComplain={onComplain} />}
    </View>
  );
});

function MessageContent({ message, senderName, isReadByPartner, match }: MessageRowProps) {
  const { t } = useTranslation();
  const { data } = message;
  if (data === null) {
    const ownStatus = isReadByPartner ? 'read' : 'sent';
    return (
      <MessageBubble
        body={message.body}
        createdAt={message.createdAt}
        senderName={senderName ?? t('chat.you')}
        side={senderName === null ? 'right' : 'left'}
        status={senderName === null ? ownStatus : undefined}
      />
    );
  }
  if (match && data.type === 'prices_locked') {
    return <LockedSummary match={match} />;
  }
  if (match && data.type === 'meeting_changed') {
    return <MeetingMessage message={message} match={match} />;
  }
  return <EventLine message={message} senderName={senderName} />;
}

function UnreadDivider() {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 py-1">
      <Divider className="flex-1" />
      <Text variant="caption" weight="semibold" color="accent">
        {t('chat.newMessages')}
      </Text>
      <Divider className="flex-1" />
    </View>
  );
}
