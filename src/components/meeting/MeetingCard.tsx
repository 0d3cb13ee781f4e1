import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MatchResponse, MeetingResponse } from '@/api/generated';
import { useAcceptMeetingMutation } from '@/api/meetings';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';
import { Text } from '@/components/ui/Text';
import { TextLink } from '@/components/ui/TextLink';
import { useConnectionGuard } from '@/hooks/useConnectionGuard';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';
import { useAppDispatch } from '@/store/hooks';
import { requestReminderPermission } from '@/store/meetingReminders';
import { formatClockTime } from '@/utils/dates';
import { getTraderName } from '@/utils/traderName';

import { CancelMeetingSheet } from './CancelMeetingSheet';
import { MeetingMap } from './MeetingMap';
import { formatMeetingDate, hasMeetingStarted } from './meetingTime';
import { NighttimeWarning, PrivatePlaceWarning } from './MeetingWarnings';

interface MeetingCardProps {
  match: MatchResponse;
  /** The match's current meeting. */
  meeting: MeetingResponse;
}

const STATUS_APPEARANCES = {
  received: { icon: 'calendar', color: 'accent', className: 'bg-accent-tint' },
  sent: { icon: 'hourglass-outline', color: 'text', className: 'bg-fill' },
  expired: { icon: 'time-outline', color: 'text', className: 'bg-fill' },
  accepted: { icon: 'checkmark-circle', color: 'success', className: 'bg-success-tint' },
} as const;

function getStatus({ match, meeting }: MeetingCardProps, now: number) {
  if (meeting.state === 'accepted') {
    return 'accepted';
  }
  if (hasMeetingStarted(meeting, now)) {
    return 'expired';
  }
  return meeting.proposerId === match.own.user.id ? 'sent' : 'received';
}

/** The current meeting of a locked match, with the actions that the viewer has. */
export function MeetingCard({ match, meeting }: MeetingCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const requireConnection = useConnectionGuard();
  const [acceptMeeting] = useAcceptMeetingMutation();
  const [isCancelling, setIsCancelling] = useState(false);
  const status = getStatus({ match, meeting }, useNow());
  const { icon, color, className } = STATUS_APPEARANCES[status];

  async function acceptProposal() {
    await acceptMeeting({ meetingId: meeting.id }).unwrap();
    void dispatch(requestReminderPermission());
  }

  return (
    <Card testID="meeting-card">
      <View className={`px-3.5 py-2.5 ${className}`}>
        <IconText icon={icon} variant="secondary" weight="semibold" color={color}>
          {t(`meeting.card.status.${status}`, { name: getTraderName(match.partner.user, t) })}
        </IconText>
      </View>
      <View className="gap-2.5 px-3.5 pt-3">
        {status === 'received' && <MeetingMap meeting={meeting} />}
        <View className="gap-1">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <Text variant="subtitle">{formatMeetingDate(meeting.startsAt, language)}</Text>
            <Text variant="subtitle" tabular>
              {formatClockTime(meeting.startsAt)}
            </Text>
          </View>
          <IconText icon="location-outline" variant="body" color="text">
            {meeting.placeName}
          </IconText>
        </View>
        {status === 'received' && meeting.isPrivatePlace && <PrivatePlaceWarning />}
        {status === 'received' && <NighttimeWarning startsAt={meeting.startsAt} />}
        <View className="flex-row gap-2.5">
          <Button
            label={t(`meeting.card.propose.${status}`)}
            variant={status === 'expired' ? 'primary' : 'secondary'}
            size="medium"
            className="flex-auto"
            onPress={() => navigation.navigate('MeetingProposal', { matchId: match.id })}
          />
          {status === 'received' && (
            <Button
              label={t('meeting.card.accept')}
              size="medium"
              className="flex-auto"
              onPress={requireConnection(acceptProposal)}
            />
          )}
          {status === 'accepted' && (
            <Button
              label={t('meeting.card.open')}
              size="medium"
              className="flex-auto"
              onPress={() => navigation.navigate('Meeting', { matchId: match.id })}
            />
          )}
        </View>
      </View>
      <TextLink
        label={t('meeting.cancel.action')}
        color="muted"
        className="self-center px-3"
        onPress={() => setIsCancelling(true)}
      />
      <CancelMeetingSheet
        meetingId={meeting.id}
        open={isCancelling}
        onClose={() => setIsCancelling(false)}
      />
    </Card>
  );
}
