import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useChatsInfiniteQuery, useGetInboxQuery } from '@/api/inbox';
import { useTradeRequestsInfiniteQuery } from '@/api/tradeRequests';
import { ChatRow } from '@/components/messages/ChatRow';
import { isNewMatch } from '@/components/messages/chatStatus';
import { IncomingRequests } from '@/components/messages/IncomingRequests';
import { PushPrompt } from '@/components/messages/PushPrompt';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { GradientHeader, HeaderPill } from '@/components/ui/GradientHeader';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { ListSkeleton } from '@/components/ui/Skeleton';
import type { TabScreenProps } from '@/navigation/types';
import { reportMatch } from '@/store/celebrationSlice';
import { useAppDispatch } from '@/store/hooks';
import { joinDetails } from '@/utils/text';

export function MessagesScreen({ navigation }: TabScreenProps<'Messages'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const chatsQuery = useChatsInfiniteQuery();
  const inboxQuery = useGetInboxQuery();
  const { refetch: refetchRequests } = useTradeRequestsInfiniteQuery({ direction: 'incoming' });
  const inbox = inboxQuery.currentData;
  const chats = chatsQuery.currentData?.pages[0]?.results ?? [];
  const hasRequests = inbox !== undefined && inbox.requestCount + inbox.auctionOfferCount > 0;
  const hasContent = hasRequests || chats.length > 0;

  // Covers a match that was made while the app was closed.
  const newMatch = chats.find(({ match }) => isNewMatch(match))?.match;
  useEffect(() => {
    if (isFocused && newMatch) {
      dispatch(reportMatch(newMatch));
    }
  }, [dispatch, isFocused, newMatch]);

  function refetchPage() {
    return Promise.all([chatsQuery.refetch(), inboxQuery.refetch(), refetchRequests()]);
  }

  function renderEmpty() {
    if (!inbox) {
      return inboxQuery.error ? null : <ListSkeleton />;
    }
    return hasRequests ? (
      <EmptyState
        variant="card"
        tone="neutral"
        icon="chatbubbles-outline"
        title={t('messages.noChatsTitle')}
        message={t('messages.noChatsMessage')}
      />
    ) : (
      <EmptyState
        icon="chatbubbles-outline"
        title={t('messages.emptyTitle')}
        message={t('messages.emptyMessage')}
        action={{ label: t('requests.sent.browse'), onPress: () => navigation.navigate('Home') }}
      />
    );
  }

  const sentPill = (
    <HeaderPill
      icon="paper-plane-outline"
      label={joinDetails(t('messages.sent'), inbox?.sentCount ? String(inbox.sentCount) : null)}
      onPress={() => navigation.navigate('SentRequests')}
    />
  );
  // When both fail, the list's own error state covers the page.
  const hasOnlyInboxFailed = !inbox && inboxQuery.isError && chatsQuery.currentData !== undefined;

  return (
    <Screen header={<GradientHeader title={t('navigation.messages')} action={sentPill} />}>
      <PagedList
        query={{ ...chatsQuery, refetch: refetchPage }}
        layout="divided"
        keyExtractor={(chat) => chat.match.id}
        renderItem={(chat) => <ChatRow chat={chat} />}
        empty={renderEmpty()}
        header={
          (hasContent || hasOnlyInboxFailed) && (
            <>
              {hasOnlyInboxFailed && (
                <ErrorState variant="card" error={inboxQuery.error} onRetry={refetchPage} />
              )}
              {hasContent && <PushPrompt />}
              {inbox && <IncomingRequests inbox={inbox} />}
              {hasContent && <SectionHeading title={t('messages.chats')} />}
            </>
          )
        }
      />
    </Screen>
  );
}
