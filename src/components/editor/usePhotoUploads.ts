import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppDispatch } from '@/store/hooks';
import { uploadDraftPhoto } from '@/store/itemDraftThunks';
import { type DraftPhoto, listFileNames } from '@/utils/itemValues';

export type UploadStatus =
  { state: 'uploading'; progress: number } | { state: 'failed'; error: unknown };

/** Uploads each photo as soon as it is added, so that saving rarely has to wait. */
export function usePhotoUploads(itemId: string, photos: DraftPhoto[]) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [statusById, setStatusById] = useState<Partial<Record<string, UploadStatus>>>({});
  const runningUploads = useRef(new Map<string, Promise<string>>());

  function uploadFile(fileName: string): Promise<string> {
    const runningUpload = runningUploads.current.get(fileName);
    if (runningUpload) {
      return runningUpload;
    }
    const setStatus = (status?: UploadStatus) =>
      setStatusById((statuses) => ({ ...statuses, [fileName]: status }));
    const setProgress = (progress: number) => setStatus({ state: 'uploading', progress });

    const upload = dispatch(uploadDraftPhoto(itemId, fileName, setProgress)).finally(() =>
      runningUploads.current.delete(fileName),
    );
    runningUploads.current.set(fileName, upload);
    upload.then(
      () => setStatus(undefined),
      (error: unknown) => setStatus({ state: 'failed', error }),
    );
    return upload;
  }

  const uploadFiles = useEffectEvent((fileNames: string[]) => {
    fileNames.forEach((fileName) => void uploadFile(fileName));
  });
  useEffect(() => {
    if (isOnline) {
      uploadFiles(listFileNames(photos));
    }
  }, [isOnline, photos]);

  return {
    statusById,
    retryUpload: (fileName: string) => void uploadFile(fileName),
    /** Waits for running uploads and repeats failed ones. Rejects if any upload fails. */
    resolvePhotoKeys: () =>
      Promise.all(
        photos.map(({ source, id }) =>
          source === 'server' ? Promise.resolve(id) : uploadFile(id),
        ),
      ),
  };
}

export type PhotoUploads = ReturnType<typeof usePhotoUploads>;
