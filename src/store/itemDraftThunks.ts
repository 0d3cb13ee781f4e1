import { itemsApi } from '@/api/items';
import { listFileNames } from '@/utils/itemValues';

import { draftDeleted, photoKeysDeleted, photoUploaded } from './itemDraftsSlice';
import type { AppThunk } from './types';

/** Resolves to the photo's key, without a request if the file has already been uploaded. */
export function uploadDraftPhoto(
  itemId: string,
  fileName: string,
  onProgress: (progress: number) => void,
): AppThunk<Promise<string>> {
  return async (dispatch, getState, { adapters }) => {
    const storedKey = getState().itemDrafts.photoKeyByFileName[fileName];
    if (storedKey !== undefined) {
      return storedKey;
    }
    onProgress(0);
    const form = new FormData();
    await adapters.appendFilePart(form, 'files', {
      uri: adapters.draftPhotos.getPhotoUri(fileName),
      name: fileName,
      type: fileName.endsWith('.png') ? 'image/png' : 'image/jpeg',
    });
    const { photoKeys } = await dispatch(
      itemsApi.endpoints.uploadPhotoForm.initiate({ itemId, form, onProgress }, { track: false }),
    ).unwrap();
    const [key] = photoKeys;
    if (key === undefined) {
      throw new Error(`The upload of ${fileName} returned no photoKeys.`);
    }
    dispatch(photoUploaded({ fileName, key }));
    return key;
  };
}

export function deleteDraftPhotos(fileNames: string[]): AppThunk {
  return (dispatch, _getState, { adapters }) => {
    dispatch(photoKeysDeleted(fileNames));
    fileNames.forEach((fileName) => adapters.draftPhotos.deletePhoto(fileName));
  };
}

/** Deletes a draft and its photo files. */
export function discardDraft(draftId: string): AppThunk {
  return (dispatch, getState) => {
    const photos = getState().itemDrafts.draftById[draftId]?.values.photos ?? [];
    dispatch(draftDeleted(draftId));
    dispatch(deleteDraftPhotos(listFileNames(photos)));
  };
}
