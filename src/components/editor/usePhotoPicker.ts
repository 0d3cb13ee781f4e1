import { randomUUID } from 'expo-crypto';
import {
  type ImagePickerAsset,
  launchCameraAsync,
  launchImageLibraryAsync,
} from 'expo-image-picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '@/adapters/AdaptersContext';
import type { PhotoSource } from '@/adapters/types';
import { showToast } from '@/components/ui/toast';

import { resizePhoto } from './resizePhoto';

const launchers = { camera: launchCameraAsync, gallery: launchImageLibraryAsync };

/** Picks photos, resizes them and stores them. `onPhotoStored` receives each file's name in turn. */
export function usePhotoPicker(onPhotoStored: (fileName: string) => void) {
  const { t } = useTranslation();
  const { draftPhotos, requestPhotoPermission } = useAdapters();
  const [pendingCount, setPendingCount] = useState(0);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);

  async function storePhoto(asset: ImagePickerAsset): Promise<string> {
    const { uri, format } = await resizePhoto(asset);
    const fileName = `${randomUUID()}.${format}`;
    await draftPhotos.savePhoto(uri, fileName);
    return fileName;
  }

  async function pickPhotos(source: PhotoSource, selectionLimit: number): Promise<void> {
    const isGranted = await requestPhotoPermission(source);
    setDeniedSource(isGranted ? null : source);
    if (!isGranted) {
      return;
    }
    const result = await launchers[source]({
      allowsMultipleSelection: source === 'gallery',
      orderedSelection: true,
      selectionLimit,
    });
    const pickedAssets = result.assets ?? [];
    // Some Android pickers ignore `selectionLimit`.
    const assets = pickedAssets.slice(0, selectionLimit);
    if (assets.length < pickedAssets.length) {
      showToast(t('editor.photos.limitReached'), { type: 'info' });
    }
    setPendingCount((count) => count + assets.length);
    // One at a time, because a decoded photo can take 200 MB.
    for (const asset of assets) {
      await storePhoto(asset).then(onPhotoStored, () =>
        showToast(t('errors.photo_unreadable'), { type: 'error' }),
      );
      setPendingCount((count) => count - 1);
    }
  }

  return { pickPhotos, pendingCount, deniedSource };
}

export type PhotoPicker = ReturnType<typeof usePhotoPicker>;
