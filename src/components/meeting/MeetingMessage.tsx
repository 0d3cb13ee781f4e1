import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MatchResponse, MessageResponse } from '@/api/generated';
import { IconText } from '@/components/ui/IconText';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useLanguage } from '@/hooks/useLanguage';
import { joinDetails } from '@/utils/text';
import { getTraderName } from '@/utils/traderName';

import { MeetingCard } from './MeetingCard';
import { formatMeetingTime } from './meetingTime';

interface MeetingMessageProps {
  /** Empty unless its data is `meeting_changed`. */
  message: MessageResponse;
  match: MatchResponse;
}

/** The card while `message` describes the match's current meeting, and afterwards a record. */
export function MeetingMessage({ message, match }: MeetingMessageProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  if (message.data?.type !== 'meeting_changed') {
    return null;
  }

  const { meeting } = message.data;
  const isCurrent = match.meeting?.id === meeting.id && match.meeting.state === meeting.state;
  if (isCurrent && match.state === 'locked') {
    return <MeetingCard key={meeting.id} match={match} meeting={meeting} />;
  }

  const details = joinDetails(formatMeetingTime(meeting.startsAt, language), meeting.placeName);
  if (meeting.state === 'cancelled') {
    return <Notice icon="close-circle" title={t('meeting.record.cancelled')} message={details} />;
  }
  const action = meeting.state === 'accepted' ? 'accepted' : 'proposed';
  const actor = message.senderId === match.own.user.id ? 'own' : 'partner';
  return (
    <View className="items-center px-4">
      <IconText icon="calendar-outline">
        {t(`meeting.record.${action}.${actor}`, { name: getTraderName(match.partner.user, t) })}
      </IconText>
      <Text variant="caption" color="muted" className="text-center">
        {details}
      </Text>
    </View>
  );
}
