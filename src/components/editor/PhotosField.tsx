import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { PhotoSource } from '@/adapters/types';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { showErrorToast } from '@/components/ui/toast';
import { useThemeColors } from '@/hooks/useThemeColors';
import { useAppDispatch } from '@/store/hooks';
import { deleteDraftPhotos } from '@/store/itemDraftThunks';
import { getErrorMessage } from '@/utils/errorMessage';
import { type DraftPhoto, listFileNames } from '@/utils/itemValues';

import { AddPhotoTile } from './AddPhotoTile';
import { MAX_PHOTO_COUNT } from './itemSchema';
import { PhotoGrid } from './PhotoGrid';
import { PhotoMenu } from './PhotoMenu';
import { PhotoTile } from './PhotoTile';
import { useItemField } from './useItemField';
import type { PhotoPicker } from './usePhotoPicker';
import type { PhotoUploads } from './usePhotoUploads';

const SOURCES: PhotoSource[] = ['camera', 'gallery'];

interface PhotosFieldProps {
  picker: PhotoPicker;
  uploads: PhotoUploads;
  getPhotoUrl: (photo: DraftPhoto) => string | null;
}

export function PhotosField({ picker, uploads, getPhotoUrl }: PhotosFieldProps) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const dispatch = useAppDispatch();
  const { value: photos, error, setValue: setPhotos } = useItemField('photos');
  const [menu, setMenu] = useState({ isOpen: false, index: 0 });

  const freeSlotCount = MAX_PHOTO_COUNT - photos.length - picker.pendingCount;
  const isEmpty = freeSlotCount === MAX_PHOTO_COUNT;
  const statuses = photos.map(({ id }) => uploads.statusById[id]);
  const failure = statuses.find((status) => status?.state === 'failed');
  const selectedPhotos = photos.filter((_photo, index) => index === menu.index);
  const otherPhotos = photos.filter((_photo, index) => index !== menu.index);

  function movePhoto(targetIndex: number) {
    setPhotos([
      ...otherPhotos.slice(0, targetIndex),
      ...selectedPhotos,
      ...otherPhotos.slice(targetIndex),
    ]);
  }

  function removePhoto() {
    setPhotos(otherPhotos);
    dispatch(deleteDraftPhotos(listFileNames(selectedPhotos)));
  }

  const photoTiles = photos.map((photo, index) => (
    <PhotoTile
      key={photo.id}
      url={getPhotoUrl(photo)}
      label={t('item.photos.label', { position: index + 1, total: photos.length })}
      isCover={index === 0}
      status={statuses[index]}
      onOpenMenu={() => setMenu({ isOpen: true, index })}
      onRetry={() => uploads.retryUpload(photo.id)}
    />
  ));
  const pendingTiles = Array.from({ length: picker.pendingCount }, (_, index) => (
    <View key={`pending-${index}`} className="flex-1 justify-center rounded-control bg-fill">
      <ActivityIndicator color={colors.muted} aria-label={t('common.loading')} />
    </View>
  ));
  const addTiles = (freeSlotCount > 0 ? SOURCES : []).map((source) => (
    <AddPhotoTile
      key={source}
      source={source}
      isLarge={isEmpty}
      onPress={() => picker.pickPhotos(source, freeSlotCount)}
    />
  ));

  return (
    <Field
      label={t('editor.photos.label')}
      labelDetail={`${photos.length} / ${MAX_PHOTO_COUNT}`}
      hint={t(photos.length > 1 ? 'editor.photos.reorderHint' : 'editor.photos.hint')}
      error={failure ? `${getErrorMessage(failure.error)} ${t('editor.photos.retryHint')}` : error}
    >
      {isEmpty ? (
        <View className="h-24 flex-row gap-2">{addTiles}</View>
      ) : (
        <PhotoGrid tiles={[...photoTiles, ...pendingTiles, ...addTiles]} />
      )}
      {picker.deniedSource !== null && (
        <Notice
          tone="warning"
          icon="lock-closed"
          message={t(`editor.photos.denied.${picker.deniedSource}`)}
          actions={[
            {
              label: t('editor.photos.openSettings'),
              onPress: () => void openSettings().catch(showErrorToast),
            },
          ]}
        />
      )}
      <PhotoMenu
        open={menu.isOpen}
        onClose={() => setMenu({ ...menu, isOpen: false })}
        index={menu.index}
        photoCount={photos.length}
        onMove={movePhoto}
        onRemove={removePhoto}
      />
    </Field>
  );
}
