import { useTranslation } from 'react-i18next';

import type { ItemDetail, RejectReason } from '@/api/generated';
import { useRejectItemMutation } from '@/api/moderation';
import type { SheetVisibilityProps } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';

import { RejectReasonSheet } from './RejectReasonSheet';

interface RejectItemSheetProps extends SheetVisibilityProps {
  item: Pick<ItemDetail, 'id' | 'revision' | 'title'>;
}

/** Lets a moderator reject another user's live item, outside the review queue. */
export function RejectItemSheet({ item, ...props }: RejectItemSheetProps) {
  const { t } = useTranslation();
  const [rejectItem] = useRejectItemMutation();

  async function handleSubmit(reason: RejectReason, note: string) {
    const itemRejection = { revision: item.revision, reason, note };
    await rejectItem({ itemId: item.id, itemRejection }).unwrap();
    showToast(t('moderation.rejection.done'));
  }

  return <RejectReasonSheet {...props} itemTitle={item.title} onSubmit={handleSubmit} />;
}
