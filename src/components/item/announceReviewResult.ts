import type { ItemUpdate } from '@/api/generated';
import { showToast } from '@/components/ui/toast';
import { i18n } from '@/i18n';
import { navigationRef } from '@/navigation/navigationRef';

/** Shows a toast if the update is a moderator's decision. A tap opens the item. */
export function announceReviewResult({ id, title, state, previousState }: ItemUpdate): void {
  const options = {
    detail: title,
    onPress: () => navigationRef.navigate('ItemDetail', { itemId: id }),
  };
  if (state === 'active' && previousState === 'pending_review') {
    showToast(i18n.t('item.review.approved'), options);
  } else if (state === 'rejected') {
    showToast(i18n.t('item.review.rejected'), { ...options, type: 'error' });
  }
}
