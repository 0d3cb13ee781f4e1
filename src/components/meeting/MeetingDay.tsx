import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MatchResponse, MeetingResponse } from '@/api/generated';
import { ComplaintSheet } from '@/components/complaints/ComplaintSheet';
import { EmergencyCard } from '@/components/safety/EmergencyCard';
import { MinorNotice } from '@/components/safety/MinorNotice';
import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { useNow } from '@/hooks/useNow';
import { REMINDER_LEAD_TIME_MS } from '@/store/meetingReminders';
import { getTraderName } from '@/utils/traderName';

import { CancelMeetingSheet } from './CancelMeetingSheet';
import { InspectionChecklist } from './InspectionChecklist';
import { MeetingMap } from './MeetingMap';
import { MeetingShortcuts } from './MeetingShortcuts';
import { MeetingSummary } from './MeetingSummary';
import { hasMeetingStarted } from './meetingTime';
import { PrivatePlaceWarning } from './MeetingWarnings';
import { ReminderStatus } from './ReminderStatus';

interface MeetingDayProps {
  match: MatchResponse;
  /** The match's accepted meeting. */
  meeting: MeetingResponse;
}

export function MeetingDay({ match, meeting }: MeetingDayProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const [openSheet, setOpenSheet] = useState<'cancel' | 'noShow' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const partner = match.partner.user;

  return (
    <>
      <MeetingSummary match={match} meeting={meeting} now={now} />
      <MinorNotice />
      {meeting.isPrivatePlace && <PrivatePlaceWarning />}
      {hasMeetingStarted(meeting, now) && !match.own.completed && (
        <Notice
          icon="time"
          title={t('meeting.day.noShow', { name: getTraderName(partner, t) })}
          message={t('meeting.day.noShowHint')}
          actions={[
            { label: t('meeting.day.reportNoShow'), onPress: () => setOpenSheet('noShow') },
          ]}
        />
      )}
      <MeetingShortcuts match={match} meeting={meeting} />
      <InspectionChecklist match={match} />
      <EmergencyCard />
      <MeetingMap meeting={meeting} />
      {!hasMeetingStarted(meeting, now + REMINDER_LEAD_TIME_MS) && <ReminderStatus />}
      {!match.own.completed && (
        <Card className="py-1">
          <MenuRow
            icon="create-outline"
            label={t('meeting.day.change')}
            onPress={() => navigation.navigate('MeetingProposal', { matchId: match.id })}
          />
          <MenuRow
            icon="close"
            label={t('meeting.cancel.action')}
            destructive
            onPress={() => setOpenSheet('cancel')}
          />
        </Card>
      )}
      <CancelMeetingSheet
        meetingId={meeting.id}
        open={openSheet === 'cancel'}
        onClose={closeSheet}
      />
      <ComplaintSheet
        subject={{ targetUserId: partner.id, matchId: match.id }}
        initialReason="no_show"
        open={openSheet === 'noShow'}
        onClose={closeSheet}
      />
    </>
  );
}
