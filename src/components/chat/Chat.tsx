import { useCallback, useState } from 'react';
import { View } from 'react-native';

import type { MatchResponse, MessageResponse } from '@/api/generated';
import { type QueryResult, QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';

import { ChatHeader } from './ChatHeader';
import { type ChatSheetName, ChatSheets } from './ChatSheets';
import { MessagesSkeleton } from './ChatSkeleton';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { TradeCelebration } from './TradeCelebration';
import { TradePanel } from './TradePanel';

interface ChatProps {
  match: MatchResponse;
  historyQuery: QueryResult<MessageResponse[]>;
}

export function Chat({ match, historyQuery }: ChatProps) {
  const [openSheet, setOpenSheet] = useState<ChatSheetName | null>(null);
  const openScamComplaint = useCallback(() => setOpenSheet('scamComplaint'), []);
  const footer = match.readOnly ? (
    <ReadOnlyNotice match={match} onCancelTrade={() => setOpenSheet('cancellation')} />
  ) : (
    <Composer matchId={match.id} />
  );

  return (
    <View className="flex-1">
      <Screen
        header={
          <>
            {/* Covers the upper edge of the panel's shadow. */}
            <View className="z-20">
              <ChatHeader match={match} onOpenMenu={() => setOpenSheet('menu')} />
            </View>
            <TradePanel match={match} onOpenSheet={setOpenSheet} />
          </>
        }
        footer={historyQuery.currentData && footer}
      >
        <QueryState query={historyQuery} skeleton={<MessagesSkeleton />}>
          {(messages) => (
            <MessageList match={match} messages={messages} onComplain={openScamComplaint} />
          )}
        </QueryState>
      </Screen>
      <ChatSheets match={match} openSheet={openSheet} onChange={setOpenSheet} />
      <TradeCelebration match={match} />
    </View>
  );
}
