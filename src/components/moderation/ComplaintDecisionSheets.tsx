import { useTranslation } from 'react-i18next';

import { isApiError } from '@/api/errors';
import type { ComplaintDetail } from '@/api/generated';
import {
  useDismissComplaintMutation,
  useSuspendUserMutation,
  useWarnUserMutation,
} from '@/api/moderation';
import { COMPLAINT_REASONS } from '@/components/complaints/reasons';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ReasonSheet } from '@/components/ui/ReasonSheet';
import { showToast } from '@/components/ui/toast';

import { MAX_NOTE_LENGTH } from './reasons';

export type ComplaintDecision = 'dismiss' | 'warn' | 'suspend';

interface ComplaintDecisionSheetsProps {
  complaint: ComplaintDetail;
  openDecision: ComplaintDecision | null;
  onClose: () => void;
  /** Not called when another moderator resolved the complaint first. */
  onResolved: () => void;
}

export function ComplaintDecisionSheets({
  complaint,
  openDecision,
  onClose,
  onResolved,
}: ComplaintDecisionSheetsProps) {
  const { t } = useTranslation();
  const [dismissComplaint] = useDismissComplaintMutation();
  const [warnUser] = useWarnUserMutation();
  const [suspendUser] = useSuspendUserMutation();
  const sanctionMutations = { warn: warnUser, suspend: suspendUser };
  const complaintId = complaint.id;

  async function reportResult(decision: ComplaintDecision, request: Promise<unknown>) {
    try {
      await request;
    } catch (error) {
      if (!isApiError(error) || error.code !== 'complaint_resolved') {
        throw error;
      }
      const detail = t('moderation.complaint.resolvedFirst');
      showToast(t('moderation.queue.notSaved'), { type: 'error', detail });
      return;
    }
    showToast(t(`moderation.${decision}.done`));
    onResolved();
  }

  return (
    <>
      <ConfirmSheet
        open={openDecision === 'dismiss'}
        onClose={onClose}
        title={t('moderation.dismiss.title')}
        message={t('moderation.dismiss.message')}
        confirmLabel={t('moderation.dismiss.confirm')}
        onConfirm={() => reportResult('dismiss', dismissComplaint({ complaintId }).unwrap())}
      />
      {(['warn', 'suspend'] as const).map((decision) => (
        <ReasonSheet
          key={decision}
          open={openDecision === decision}
          onClose={onClose}
          title={t(`moderation.${decision}.title`)}
          subtitle={t(`moderation.${decision}.message`)}
          options={COMPLAINT_REASONS.map((value) => ({
            value,
            label: t(`moderation.reasons.${value}`),
          }))}
          initialReason={complaint.reason}
          note={{
            maxCodePoints: MAX_NOTE_LENGTH,
            placeholder: t('moderation.sanctionNotePlaceholder'),
          }}
          submitLabel={t(`moderation.${decision}.confirm`)}
          onSubmit={(reason, note) =>
            reportResult(
              decision,
              sanctionMutations[decision]({ complaintId, newSanction: { reason, note } }).unwrap(),
            )
          }
        />
      ))}
    </>
  );
}
