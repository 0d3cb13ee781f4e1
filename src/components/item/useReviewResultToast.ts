import { addListener, removeListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';

import { itemUpdated } from '@/api/socketEvents';
import { showToast } from '@/components/ui/toast';
import { i18n } from '@/i18n';
import { navigationRef } from '@/navigation/navigationRef';
import { useAppDispatch } from '@/store/hooks';

function showReviewResult({ payload }: ReturnType<typeof itemUpdated>): void {
  const { id, title, state, previousState } = payload;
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

/** Shows a toast when a moderator decides on one of the user's items. A tap opens the item. */
export function useReviewResultToast(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    const listener = { actionCreator: itemUpdated, effect: showReviewResult };
    dispatch(addListener(listener));
    return () => void dispatch(removeListener(listener));
  }, [dispatch]);
}
