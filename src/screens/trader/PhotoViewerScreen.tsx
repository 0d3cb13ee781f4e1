import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType, type SwipeDirection } from 'react-native-zoom-toolkit';

import { FittedPhoto } from '@/components/detail/FittedPhoto';
import { EmptyState } from '@/components/ui/EmptyState';
import { FocusedStatusBar } from '@/components/ui/FocusedStatusBar';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import type { RootScreenProps } from '@/navigation/types';

const MAX_ZOOM_SCALE = 4;

export function PhotoViewerScreen({ navigation, route }: RootScreenProps<'PhotoViewer'>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { urls, index: initialIndex } = route.params;
  const galleryRef = useRef<GalleryRefType>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [hasFailedByIndex, setHasFailedByIndex] = useState<Partial<Record<number, boolean>>>({});

  function setHasFailed(index: number, hasFailed: boolean) {
    setHasFailedByIndex((current) => ({ ...current, [index]: hasFailed }));
  }

  function handleSwipe(direction: SwipeDirection) {
    if (direction === 'down') {
      navigation.goBack();
    }
  }

  return (
    <View className="flex-1 bg-black">
      <FocusedStatusBar onDarkSurface />
      <Gallery
        ref={galleryRef}
        data={urls}
        initialIndex={initialIndex}
        maxScale={MAX_ZOOM_SCALE}
        onIndexChange={setCurrentIndex}
        onSwipe={handleSwipe}
        renderItem={(url, index) =>
          hasFailedByIndex[index] ? (
            <View className="size-full" />
          ) : (
            <FittedPhoto
              url={url}
              label={t('item.photos.label', { position: index + 1, total: urls.length })}
              onError={() => setHasFailed(index, true)}
            />
          )
        }
      />
      {/* The gallery's gesture layer covers its pages, so a button cannot be inside one. */}
      {hasFailedByIndex[currentIndex] && (
        <View
          className="absolute inset-0 justify-center px-8"
          style={{ pointerEvents: 'box-none' }}
        >
          <EmptyState
            variant="card"
            tone="warning"
            icon="image"
            title={t('item.photos.loadFailed')}
            message={t('item.photos.loadFailedHint')}
            action={{
              label: t('common.retry'),
              icon: 'refresh',
              onPress: () => setHasFailed(currentIndex, false),
            }}
          />
        </View>
      )}
      <View className="absolute left-3.5" style={{ top: insets.top + 4 }}>
        <IconButton
          variant="floating"
          icon="close"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
      </View>
      {urls.length > 1 && (
        <View
          className="absolute flex-row items-center gap-4 self-center"
          style={{ bottom: insets.bottom + 16 }}
        >
          <IconButton
            variant="floating"
            icon="chevron-back"
            label={t('item.photos.previous')}
            disabled={currentIndex === 0}
            onPress={() => galleryRef.current?.setIndex(currentIndex - 1)}
          />
          <Pill tone="scrim" label={`${currentIndex + 1} / ${urls.length}`} />
          <IconButton
            variant="floating"
            icon="chevron-forward"
            label={t('item.photos.next')}
            disabled={currentIndex === urls.length - 1}
            onPress={() => galleryRef.current?.setIndex(currentIndex + 1)}
          />
        </View>
      )}
    </View>
  );
}
