import { useTranslation } from 'react-i18next';

import { useGetMatchQuery } from '@/api/matches';
import { Chat } from '@/components/chat/Chat';
import { ChatSkeleton } from '@/components/chat/ChatSkeleton';
import { useChatHistory } from '@/components/chat/useChatHistory';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import type { RootScreenProps } from '@/navigation/types';

export function ChatScreen({ route }: RootScreenProps<'Chat'>) {
  const { t } = useTranslation();
  const { matchId } = route.params;
  const { currentData: match, error, isFetching, refetch } = useGetMatchQuery({ matchId });
  const historyQuery = useChatHistory(matchId, match?.lastSequence);

  if (match) {
    // A notification can replace `matchId` while the screen stays mounted.
    return <Chat key={matchId} match={match} historyQuery={historyQuery} />;
  }
  if (error && !isFetching) {
    return (
      <ScrollScreen header={<ScreenHeader title={t('chat.title')} />}>
        <ErrorState
          error={error}
          onRetry={() => Promise.all([refetch(), historyQuery.refetch()])}
        />
      </ScrollScreen>
    );
  }
  return (
    <Screen header={<ScreenHeader title={t('chat.title')} bordered={false} />}>
      <ChatSkeleton />
    </Screen>
  );
}
