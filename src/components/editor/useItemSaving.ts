import { useState } from 'react';

import { isApiError } from '@/api/errors';
import type { EditImpact, ItemDetail, ItemForm } from '@/api/generated';
import { useAssessItemEditMutation, useSaveItemMutation } from '@/api/items';
import { useAppDispatch } from '@/store/hooks';
import { photoKeysDeleted } from '@/store/itemDraftsSlice';

type ItemFields = Omit<ItemForm, 'photoKeys'>;

interface ItemSavingOptions {
  itemId: string;
  isEdit: boolean;
  fileNames: string[];
  resolvePhotoKeys: () => Promise<string[]>;
  onSaved: (item: ItemDetail) => void;
}

/** Saves the item once every photo is uploaded. An edit with side effects waits for confirmation. */
export function useItemSaving(options: ItemSavingOptions) {
  const { itemId, isEdit, fileNames, resolvePhotoKeys, onSaved } = options;
  const dispatch = useAppDispatch();
  const [saveItem] = useSaveItemMutation();
  const [assessEdit] = useAssessItemEditMutation();
  const [error, setError] = useState<unknown>(null);
  const [impact, setImpact] = useState<EditImpact | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  async function buildRequest(fields: ItemFields) {
    return { itemId, itemForm: { ...fields, photoKeys: await resolvePhotoKeys() } };
  }

  async function saveFields(fields: ItemFields): Promise<void> {
    const sendForm = async () => saveItem(await buildRequest(fields)).unwrap();
    const item = await sendForm().catch((saveError: unknown) => {
      if (!isApiError(saveError) || saveError.code !== 'photo_not_found') {
        throw saveError;
      }
      // The server deletes the uploads of a draft after 24 hours.
      dispatch(photoKeysDeleted(fileNames));
      return sendForm();
    });
    onSaved(item);
  }

  async function saveUnlessDisruptive(fields: ItemFields): Promise<void> {
    const editImpact = await assessEdit(await buildRequest(fields)).unwrap();
    if (editImpact.closedRequestCount === 0 && !editImpact.leavesFeed) {
      return saveFields(fields);
    }
    setImpact(editImpact);
    setIsConfirming(true);
  }

  return {
    error,
    impact,
    isConfirming,
    submit(fields: ItemFields): Promise<void> {
      setError(null);
      return (isEdit ? saveUnlessDisruptive(fields) : saveFields(fields)).catch(setError);
    },
    confirm: (fields: ItemFields) => saveFields(fields).catch(setError),
    closeConfirmation: () => setIsConfirming(false),
  };
}
