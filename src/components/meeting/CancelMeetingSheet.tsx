import { useTranslation } from 'react-i18next';

import { useCancelMeetingMutation } from '@/api/meetings';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { SheetVisibilityProps } from '@/components/ui/Sheet';

interface CancelMeetingSheetProps extends SheetVisibilityProps {
  meetingId: string;
}

export function CancelMeetingSheet({ meetingId, ...sheetProps }: CancelMeetingSheetProps) {
  const { t } = useTranslation();
  const [cancelMeeting] = useCancelMeetingMutation();
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('meeting.cancel.title')}
      message={t('meeting.cancel.message')}
      confirmLabel={t('meeting.cancel.confirm')}
      cancelLabel={t('meeting.cancel.keep')}
      onConfirm={() => cancelMeeting({ meetingId }).unwrap()}
    />
  );
}
