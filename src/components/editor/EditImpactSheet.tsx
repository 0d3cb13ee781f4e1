import { useTranslation } from 'react-i18next';

import type { EditImpact } from '@/api/generated';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FeatureRow } from '@/components/ui/FeatureRow';
import type { SheetVisibilityProps } from '@/components/ui/Sheet';

interface EditImpactSheetProps extends SheetVisibilityProps {
  impact: EditImpact;
  onConfirm: () => Promise<void>;
}

export function EditImpactSheet({ impact, ...sheetProps }: EditImpactSheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('editor.impact.title')}
      confirmLabel={t('editor.impact.confirm')}
      cancelLabel={t('editor.impact.cancel')}
    >
      {impact.closedRequestCount > 0 && (
        <FeatureRow
          icon="close-circle-outline"
          tone="warning"
          title={t('item.withdraw.closesRequests', { count: impact.closedRequestCount })}
          description={t('editor.impact.closesRequestsReason')}
        />
      )}
      {impact.leavesFeed && (
        <FeatureRow
          icon="eye-off-outline"
          tone="warning"
          title={t('editor.impact.leavesFeed')}
          description={t('editor.impact.leavesFeedReason')}
        />
      )}
    </ConfirmSheet>
  );
}
