import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { useLoadOlderMessagesMutation } from '@/api/chatHistory';
import type { MatchResponse, MessageResponse } from '@/api/generated';
import { RateTradeCard } from '@/components/ratings/RateTradeCard';
import { MainRulesNotice } from '@/components/safety/MainRulesNotice';
import { IconButton } from '@/components/ui/IconButton';
import { useAppSelector } from '@/store/hooks';
import { hasOlderMessages } from '@/utils/messageHistory';
import { getTraderName } from '@/utils/traderName';

import { ChatGreeting } from './ChatGreeting';
import { buildChatRows, type ChatRow } from './chatRows';
import { isCardMessage, MessageRow } from './MessageRow';
import { OlderMessagesStatus } from './OlderMessagesStatus';
import { QueuedMessageRow } from './QueuedMessageRow';
import { useBottomAnchor } from './useBottomAnchor';
import { useFirstUnreadMessage } from './useFirstUnreadMessage';
import { useReadPosition } from './useReadPosition';

interface MessageListProps {
  match: MatchResponse;
  messages: MessageResponse[];
  /** Must keep its identity between renders, or every row re-renders. */
  onComplain: () => void;
}

export function MessageList({ match, messages, onComplain }: MessageListProps) {
  const { t } = useTranslation();
  const listRef = useRef<FlashListRef<ChatRow>>(null);
  const { isAtBottom, listProps } = useBottomAnchor(listRef);
  const [loadOlderMessages, olderMessagesRequest] = useLoadOlderMessagesMutation();
  const queuedMessages = useAppSelector(
    (state) => state.sendQueue.filter((message) => message.matchId === match.id),
    shallowEqual,
  );
  const unreadCount = useReadPosition(match, messages, isAtBottom);
  const firstUnreadMessage = useFirstUnreadMessage(match, messages);
  const lastQueuedId = queuedMessages.at(-1)?.clientMessageId;
  const hasOlder = hasOlderMessages(messages);

  function scrollToLatest() {
    listRef.current?.scrollToEnd({ animated: false });
  }

  useEffect(() => {
    if (lastQueuedId !== undefined) {
      scrollToLatest();
    }
  }, [lastQueuedId]);

  function loadOlderPage() {
    if (hasOlder && !olderMessagesRequest.isLoading) {
      void loadOlderMessages({ matchId: match.id, beforeSequence: messages[0]?.sequence });
    }
  }

  function renderRow({ item: row }: { item: ChatRow }) {
    switch (row.type) {
      case 'safetyNotice':
        return (
          <View className="px-4 pb-1.5 pt-8">
            <MainRulesNotice />
          </View>
        );
      case 'greeting':
        return <ChatGreeting />;
      case 'rating':
        return (
          <View className="px-4 pb-1.5">
            <RateTradeCard match={match} />
          </View>
        );
      case 'queued':
        return (
          <QueuedMessageRow
            message={row.message}
            previousCreatedAt={row.previousCreatedAt}
            isLast={row.isLast}
          />
        );
      case 'message': {
        const { message } = row;
        const isOwn = message.senderId === match.own.user.id;
        return (
          <MessageRow
            message={message}
            previousCreatedAt={row.previousCreatedAt}
            senderName={isOwn ? null : getTraderName(match.partner.user, t)}
            isReadByPartner={isOwn && message.sequence <= (match.partner.readSequence ?? 0)}
            isFirstUnread={message === firstUnreadMessage}
            match={isCardMessage(message) ? match : undefined}
            onComplain={onComplain}
          />
        );
      }
    }
  }

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        testID="message-list"
        data={buildChatRows(match, messages, queuedMessages)}
        renderItem={renderRow}
        keyExtractor={(row) => row.key}
        getItemType={(row) => (row.type === 'message' ? row.message.kind : row.type)}
        contentContainerStyle={{ paddingBottom: 6 }}
        {...listProps}
        onStartReached={loadOlderPage}
        onStartReachedThreshold={1}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          hasOlder ? (
            <OlderMessagesStatus hasFailed={olderMessagesRequest.isError} onRetry={loadOlderPage} />
          ) : null
        }
      />
      {!isAtBottom && (
        <IconButton
          icon="chevron-down"
          label={t('chat.jumpToLatest')}
          variant="floating"
          badgeCount={unreadCount}
          className="absolute bottom-3 right-4"
          onPress={scrollToLatest}
        />
      )}
    </View>
  );
}
