import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MatchResponse } from '@/api/generated';
import { EmptyState } from '@/components/ui/EmptyState';

const APPEARANCES = {
  negotiating: { icon: 'pricetags-outline', tone: 'accent' },
  completed: { icon: 'checkmark-done', tone: 'success' },
  closed: { icon: 'calendar-clear-outline', tone: 'neutral' },
} as const;

export function canArrangeMeeting(match: MatchResponse): boolean {
  return match.state === 'locked' && !match.readOnly;
}

function getCause({ state, readOnly }: MatchResponse): keyof typeof APPEARANCES {
  if (state === 'completed') {
    return 'completed';
  }
  return readOnly ? 'closed' : 'negotiating';
}

/** Explains why `canArrangeMeeting` is false for `match`. */
export function MeetingUnavailable({ match }: { match: MatchResponse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cause = getCause(match);
  return (
    <EmptyState
      {...APPEARANCES[cause]}
      title={t(`meeting.unavailable.${cause}.title`)}
      message={t(`meeting.unavailable.${cause}.message`)}
      action={{
        label: t('meeting.openChat'),
        onPress: () => navigation.dispatch(StackActions.popTo('Chat', { matchId: match.id })),
      }}
    />
  );
}
