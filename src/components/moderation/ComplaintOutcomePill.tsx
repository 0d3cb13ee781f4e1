import { useTranslation } from 'react-i18next';

import type { ComplaintStatus } from '@/api/generated';
import { Pill } from '@/components/ui/Pill';

const OUTCOME_TONES = {
  open: 'warning',
  dismissed: 'neutral',
  warned: 'accent',
  suspended: 'accent',
} as const;

export function ComplaintOutcomePill({ outcome }: Pick<ComplaintStatus, 'outcome'>) {
  const { t } = useTranslation();
  const status = outcome ?? 'open';
  return <Pill tone={OUTCOME_TONES[status]} label={t(`moderation.complaint.outcomes.${status}`)} />;
}
