import { useTranslation } from 'react-i18next';

import type { MatchResponse, MessageResponse } from '@/api/generated';
import { EventLine } from '@/components/chat/EventLine';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';

import { MeetingCard } from './MeetingCard';
import { formatMeetingTime } from './meetingTime';

interface MeetingMessageProps {
  /** Empty unless its data is `meeting_changed`. */
  message: MessageResponse;
  match: MatchResponse;
}

/** The card while `message` describes the meeting that the viewer has yet to attend, then a record. */
export function MeetingMessage({ message, match }: MeetingMessageProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  if (message.data?.type !== 'meeting_changed') {
    return null;
  }

  const { meeting } = message.data;
  const isCurrent = match.meeting?.id === meeting.id && match.meeting.state === meeting.state;
  if (isCurrent && match.state === 'locked' && !match.own.completed) {
    return <MeetingCard key={meeting.id} match={match} meeting={meeting} />;
  }
  if (meeting.state === 'cancelled') {
    return (
      <Notice icon="close-circle" title={t('meeting.cancel.record')}>
        <Text variant="secondary">{formatMeetingTime(meeting.startsAt, language)}</Text>
        <Text variant="secondary">{meeting.placeName}</Text>
      </Notice>
    );
  }
  return <EventLine message={message} senderName={null} />;
}
