import { useTranslation } from 'react-i18next';

import type { MatchResponse } from '@/api/generated';
import { useGetMatchQuery } from '@/api/matches';
import { MarkCompletedButton } from '@/components/chat/MarkCompletedButton';
import { MeetingCard } from '@/components/meeting/MeetingCard';
import { MeetingDay } from '@/components/meeting/MeetingDay';
import { MeetingSkeleton } from '@/components/meeting/MeetingSkeleton';
import { canArrangeMeeting, MeetingUnavailable } from '@/components/meeting/MeetingUnavailable';
import { MainRulesNotice } from '@/components/safety/MainRulesNotice';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import type { RootScreenProps } from '@/navigation/types';

export function MeetingScreen({ navigation, route }: RootScreenProps<'Meeting'>) {
  const { t } = useTranslation();
  const { matchId } = route.params;
  const query = useGetMatchQuery({ matchId });
  const match = query.currentData;
  const canComplete = match?.state === 'locked' && match.meeting?.state === 'accepted';

  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title={t('chat.meeting.open')}
          actions={
            <>
              <IconButton
                icon="shield-outline"
                label={t('safety.guide.title')}
                onPress={() => navigation.navigate('SafetyGuide')}
              />
              <IconButton
                icon="chatbubble-outline"
                label={t('meeting.openChat')}
                onPress={() => navigation.popTo('Chat', { matchId })}
              />
            </>
          }
        />
      }
      footer={canComplete && <MarkCompletedButton match={match} icon="checkmark-done" />}
      onRefresh={query.refetch}
    >
      <QueryState query={query} skeleton={<MeetingSkeleton />}>
        {(loadedMatch) => (
          <MeetingContent
            match={loadedMatch}
            onPropose={() => navigation.navigate('MeetingProposal', { matchId })}
          />
        )}
      </QueryState>
    </ScrollScreen>
  );
}

function MeetingContent({ match, onPropose }: { match: MatchResponse; onPropose: () => void }) {
  const { t } = useTranslation();
  if (!canArrangeMeeting(match)) {
    return <MeetingUnavailable match={match} />;
  }
  if (match.meeting === null) {
    return (
      <EmptyState
        icon="calendar-outline"
        title={t('meeting.day.emptyTitle')}
        message={t('meeting.day.emptyMessage')}
        action={{ label: t('chat.meeting.suggest'), onPress: onPropose }}
      />
    );
  }
  if (match.meeting.state === 'accepted') {
    return <MeetingDay match={match} meeting={match.meeting} />;
  }
  return (
    <>
      <MeetingCard key={match.meeting.id} match={match} meeting={match.meeting} />
      <MainRulesNotice />
    </>
  );
}
