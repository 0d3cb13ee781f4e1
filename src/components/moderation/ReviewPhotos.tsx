import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import type { PhotoUrls } from '@/api/generated';
import { Photo } from '@/components/item/Photo';
import { PhotoCarousel } from '@/components/item/PhotoCarousel';

const PHOTO_ASPECT_RATIO = 3 / 2;
/** The screen's gutters and the card's borders. */
const HORIZONTAL_INSET = 34;

export function useReviewPhotoHeight(): number {
  return Math.round((useWindowDimensions().width - HORIZONTAL_INSET) / PHOTO_ASPECT_RATIO);
}

/** Shows each photo uncropped, because a phone number or a watermark is often at an edge. */
export function ReviewPhotos({ photos }: { photos: PhotoUrls[] }) {
  const { t } = useTranslation();
  const height = useReviewPhotoHeight();
  const [currentIndex, setCurrentIndex] = useState(0);
  // Each thumbnail selection mounts a new carousel at its index.
  const [selection, setSelection] = useState({ index: 0, count: 0 });

  function selectPhoto(index: number): void {
    setCurrentIndex(index);
    setSelection({ index, count: selection.count + 1 });
  }

  return (
    <View>
      <PhotoCarousel
        key={selection.count}
        photos={photos}
        height={height}
        contentFit="contain"
        initialIndex={selection.index}
        onIndexChange={setCurrentIndex}
      />
      {photos.length > 1 && (
        <View role="tablist" className="flex-row flex-wrap px-2.5 pt-2.5">
          {photos.map((photo, index) => (
            <Pressable
              key={photo.key}
              role="tab"
              aria-label={t('moderation.queue.showPhoto', { position: index + 1 })}
              aria-selected={index === currentIndex}
              onPress={() => selectPhoto(index)}
              className={`rounded-xl border-2 active:opacity-70 ${index === currentIndex ? 'border-accent' : 'border-transparent'}`}
            >
              <Photo url={photo.thumbnailUrl} size={40} />
            </Pressable>
          ))}
        </View>
      )}
    </View>
  );
}
