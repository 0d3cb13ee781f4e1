import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MessageResponse, UserSummary } from '@/api/generated';
import { Text } from '@/components/ui/Text';
import { getTraderName } from '@/utils/traderName';

import { DayLabel } from './DayLabel';
import { EventLine } from './EventLine';
import { MessageBubble } from './MessageBubble';

type Participant = Pick<UserSummary, 'id' | 'displayName'>;

interface ChatTranscriptProps {
  /** In ascending `sequence`. */
  messages: readonly MessageResponse[];
  leftUser: Participant;
  rightUser: Participant;
}

/** A chat as a third party reads it: both senders are named. The parent scrolls. */
export function ChatTranscript({ messages, leftUser, rightUser }: ChatTranscriptProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      {messages.map((message, index) => {
        const previous = messages[index - 1];
        const isRight = message.senderId === rightUser.id;
        const senderName = getTraderName(isRight ? rightUser : leftUser, t);
        const continuesGroup = previous?.kind === 'text' && previous.senderId === message.senderId;
        return (
          <Fragment key={message.id}>
            <DayLabel createdAt={message.createdAt} previousCreatedAt={previous?.createdAt} />
            {message.kind === 'text' && !continuesGroup && (
              <Text variant="caption" color="muted" className={isRight ? 'text-right' : undefined}>
                {senderName}
              </Text>
            )}
            {message.kind === 'text' ? (
              <MessageBubble
                body={message.body}
                createdAt={message.createdAt}
                senderName={senderName}
                side={isRight ? 'right' : 'left'}
              />
            ) : (
              <EventLine message={message} senderName={senderName} />
            )}
          </Fragment>
        );
      })}
    </View>
  );
}
