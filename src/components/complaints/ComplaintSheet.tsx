import { useTranslation } from 'react-i18next';

import type { ComplaintReason, NewComplaint } from '@/api/generated';
import { useFileComplaintMutation } from '@/api/safety';
import { ReasonSheet } from '@/components/ui/ReasonSheet';
import type { SheetVisibilityProps } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';

import { COMPLAINT_REASONS } from './reasons';

const MAX_TEXT_LENGTH = 500;

export type ComplaintSubject = Omit<NewComplaint, 'reason' | 'text'>;

interface ComplaintSheetProps extends SheetVisibilityProps {
  subject: ComplaintSubject;
  initialReason?: ComplaintReason;
}

export function ComplaintSheet({ subject, initialReason, ...sheetProps }: ComplaintSheetProps) {
  const { t } = useTranslation();
  const [fileComplaint] = useFileComplaintMutation();
  const isAboutMatch = Boolean(subject.matchId);
  const reasons = COMPLAINT_REASONS.filter((reason) => isAboutMatch || reason !== 'no_show');

  async function submitComplaint(reason: ComplaintReason, text: string) {
    await fileComplaint({ newComplaint: { ...subject, reason, text } }).unwrap();
    showToast(t('complaints.sent'), { detail: t('complaints.sentDetail') });
  }

  return (
    <ReasonSheet
      {...sheetProps}
      title={t('complaints.title')}
      subtitle={t(isAboutMatch ? 'complaints.chatAccess' : 'complaints.anonymous')}
      options={reasons.map((value) => ({ value, label: t(`complaints.reasons.${value}`) }))}
      initialReason={initialReason}
      note={{ maxCodePoints: MAX_TEXT_LENGTH, placeholder: t('complaints.placeholder') }}
      submitLabel={t('complaints.send')}
      onSubmit={submitComplaint}
    />
  );
}
