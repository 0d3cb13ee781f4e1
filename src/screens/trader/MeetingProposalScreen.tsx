import { useTranslation } from 'react-i18next';

import { useGetMatchQuery } from '@/api/matches';
import { ProposalSkeleton } from '@/components/meeting/MeetingSkeleton';
import { canArrangeMeeting, MeetingUnavailable } from '@/components/meeting/MeetingUnavailable';
import { ProposalForm } from '@/components/meeting/ProposalForm';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import type { RootScreenProps } from '@/navigation/types';

export function MeetingProposalScreen({ navigation, route }: RootScreenProps<'MeetingProposal'>) {
  const { t } = useTranslation();
  const { matchId } = route.params;
  const query = useGetMatchQuery({ matchId });
  const header = <ScreenHeader title={t('chat.meeting.suggest')} leading="close" />;

  if (query.currentData && canArrangeMeeting(query.currentData)) {
    return (
      <ProposalForm
        key={matchId}
        match={query.currentData}
        header={header}
        onSent={() => navigation.popTo('Chat', { matchId })}
      />
    );
  }
  return (
    <ScrollScreen header={header}>
      <QueryState query={query} skeleton={<ProposalSkeleton />}>
        {(match) => <MeetingUnavailable match={match} />}
      </QueryState>
    </ScrollScreen>
  );
}
