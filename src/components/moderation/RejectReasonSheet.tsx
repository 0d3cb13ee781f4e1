import { useTranslation } from 'react-i18next';

import type { RejectReason } from '@/api/generated';
import { ReasonSheet } from '@/components/ui/ReasonSheet';
import type { SheetVisibilityProps } from '@/components/ui/Sheet';

import { MAX_NOTE_LENGTH, REJECT_REASONS } from './reasons';

interface RejectReasonSheetProps extends SheetVisibilityProps {
  itemTitle: string;
  onSubmit: (reason: RejectReason, note: string) => unknown;
}

export function RejectReasonSheet({ itemTitle, ...props }: RejectReasonSheetProps) {
  const { t } = useTranslation();
  return (
    <ReasonSheet
      {...props}
      title={t('moderation.rejection.title')}
      subtitle={itemTitle}
      options={REJECT_REASONS.map((value) => ({
        value,
        label: t(`moderation.rejection.reasons.${value}`),
      }))}
      note={{
        maxCodePoints: MAX_NOTE_LENGTH,
        placeholder: t('moderation.rejection.notePlaceholder'),
      }}
      submitLabel={t('moderation.rejection.action')}
    />
  );
}
