import { useEffect } from 'react';

import { useAppDispatch } from '@/store/hooks';
import { draftDeleted, draftSaved, type ItemDraft } from '@/store/itemDraftsSlice';
import type { ItemValues } from '@/utils/itemValues';

/** Stores the draft while its values differ from `savedValues`, and returns whether they do. */
export function useItemDraft(
  draftId: string,
  { itemId, stepIndex, values }: ItemDraft,
  savedValues: ItemValues,
): boolean {
  const dispatch = useAppDispatch();
  const hasChanges = JSON.stringify(values) !== JSON.stringify(savedValues);

  useEffect(() => {
    const draft = { itemId, stepIndex, values };
    dispatch(hasChanges ? draftSaved({ draftId, draft }) : draftDeleted(draftId));
  }, [dispatch, draftId, hasChanges, itemId, stepIndex, values]);

  return hasChanges;
}
