import { useTranslation } from 'react-i18next';

import { useRemoveRatingCommentMutation } from '@/api/moderation';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { SheetVisibilityProps } from '@/components/ui/Sheet';
import { showToast } from '@/components/ui/toast';

/** Lets a moderator remove the comment of a rating that does not involve them. */
export function RemoveCommentSheet({
  ratingId,
  ...props
}: SheetVisibilityProps & { ratingId: string }) {
  const { t } = useTranslation();
  const [removeComment] = useRemoveRatingCommentMutation();

  async function handleConfirm() {
    await removeComment({ ratingId }).unwrap();
    showToast(t('moderation.removeComment.done'));
  }

  return (
    <ConfirmSheet
      {...props}
      title={t('moderation.removeComment.title')}
      message={t('moderation.removeComment.message')}
      confirmLabel={t('moderation.removeComment.action')}
      onConfirm={handleConfirm}
    />
  );
}
