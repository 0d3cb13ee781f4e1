import type { DraftPhotoStorage } from '@/adapters/types';

import { previewStorageKeys } from '../storageKeys';

const { draftPhotoPrefix } = previewStorageKeys;

/** Stores photos as WebP data URLs, so that six of them fit in the `localStorage` quota. */
export const draftPhotos: DraftPhotoStorage = {
  async savePhoto(uri, fileName) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const canvas = document.createElement('canvas');
    canvas.width = bitmap.width;
    canvas.height = bitmap.height;
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0);
    localStorage.setItem(draftPhotoPrefix + fileName, canvas.toDataURL('image/webp', 0.7));
  },
  getPhotoUri: (fileName) => localStorage.getItem(draftPhotoPrefix + fileName) ?? '',
  deletePhoto: (fileName) => localStorage.removeItem(draftPhotoPrefix + fileName),
  deleteAllPhotos() {
    Object.keys(localStorage)
      .filter((key) => key.startsWith(draftPhotoPrefix))
      .forEach((key) => localStorage.removeItem(key));
  },
};
