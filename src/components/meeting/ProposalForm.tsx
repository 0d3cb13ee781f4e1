import { useFormik } from 'formik';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { toFormikValidate } from 'zod-formik-adapter';

import type { MatchResponse } from '@/api/generated';
import { useProposeMeetingMutation } from '@/api/meetings';
import { MinorNotice } from '@/components/safety/MinorNotice';
import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FieldError } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Text } from '@/components/ui/Text';
import { useConnectionGuard } from '@/hooks/useConnectionGuard';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { requestReminderPermission } from '@/store/meetingReminders';
import { type MeetingDraft, meetingDraftChanged, meetingDraftSent } from '@/store/meetingsSlice';
import { getTraderName } from '@/utils/traderName';

import { createDraft, toNewMeeting } from './meetingDraft';
import { NighttimeWarning } from './MeetingWarnings';
import { PinField } from './PinField';
import { PlaceField } from './PlaceField';
import { createProposalSchema, getLatestStart } from './proposalSchema';

interface ProposalFormProps {
  match: MatchResponse;
  header: ReactNode;
  onSent: () => void;
}

export function ProposalForm({ match, header, onSent }: ProposalFormProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requireConnection = useConnectionGuard();
  const [proposeMeeting] = useProposeMeetingMutation();
  const [openedAt] = useState(Date.now);
  const matchId = match.id;
  const savedDraft = useAppSelector((state) => state.meetings.draftByMatchId[matchId]);
  const form = useFormik<MeetingDraft>({
    initialValues: savedDraft ?? createDraft(match.meeting, openedAt),
    validate: toFormikValidate<unknown>(createProposalSchema(t)),
    async onSubmit(draft) {
      await proposeMeeting({ matchId, newMeeting: toNewMeeting(draft) }).unwrap();
      dispatch(meetingDraftSent({ matchId }));
      void dispatch(requestReminderPermission());
      onSent();
    },
  });
  const { placeName, pin, startsAt } = form.values;

  function changeDraft(changes: Partial<MeetingDraft>) {
    const draft = { ...form.values, ...changes };
    void form.setValues(draft);
    dispatch(meetingDraftChanged({ matchId, draft }));
  }

  const startProps = {
    value: new Date(startsAt),
    onChange: (date: Date) => changeDraft({ startsAt: date.getTime() }),
  };

  return (
    <ScrollScreen
      header={header}
      footer={
        <Button label={t('meeting.form.send')} onPress={requireConnection(form.submitForm)} />
      }
    >
      <Notice
        tone="success"
        icon="people"
        title={t('meeting.form.tipTitle')}
        message={t('meeting.form.tip')}
      />
      <MinorNotice />
      <PlaceField
        value={placeName}
        onChange={(text) => changeDraft({ placeName: text })}
        error={form.submitCount > 0 ? form.errors.placeName : undefined}
      />
      <View className="gap-1.5">
        <View className="flex-row gap-2.5">
          <DateTimeField
            {...startProps}
            mode="date"
            label={t('meeting.form.date')}
            minimumDate={new Date(openedAt)}
            maximumDate={getLatestStart(openedAt)}
            className="flex-[3]"
          />
          <DateTimeField
            {...startProps}
            mode="time"
            label={t('meeting.form.time')}
            className="flex-[2]"
          />
        </View>
        {form.errors.startsAt ? (
          <FieldError message={form.errors.startsAt} />
        ) : (
          <Text variant="caption" color="muted">
            {t('meeting.form.timeZoneHint')}
          </Text>
        )}
      </View>
      <NighttimeWarning startsAt={startsAt} />
      <PinField value={pin} onChange={(coordinates) => changeDraft({ pin: coordinates })} />
      {match.meeting?.state === 'accepted' && (
        <Notice
          message={t('meeting.form.replacesAccepted', {
            name: getTraderName(match.partner.user, t),
          })}
        />
      )}
    </ScrollScreen>
  );
}
