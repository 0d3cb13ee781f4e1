import { useNavigation } from '@react-navigation/native';
import type { ImageContentFit } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Carousel, type CarouselPanGesture } from 'react-native-reanimated-carousel';

import type { PhotoUrls } from '@/api/generated';
import { Pill } from '@/components/ui/Pill';

import { Photo } from './Photo';
import { TapTarget } from './TapTarget';

interface PhotoCarouselProps {
  photos: Pick<PhotoUrls, 'thumbnailUrl' | 'fullUrl'>[];
  height: number;
  /** The distance from the bottom edge to the counter. */
  counterOffset?: number;
  contentFit?: ImageContentFit;
  initialIndex?: number;
  onIndexChange?: (index: number) => void;
}

const FLING_PROJECTION_SECONDS = 0.15;

/** Leaves vertical drags to the enclosing scroll view. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-10, 10]).failOffsetY([-12, 12]);
}

/** An item's photos, at the width of the parent. A tap opens the full-screen viewer. */
export function PhotoCarousel({
  photos,
  height,
  counterOffset = 12,
  contentFit,
  initialIndex = 0,
  onIndexChange,
}: PhotoCarouselProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const urls = photos.map(({ fullUrl }) => fullUrl);

  return (
    <View className="bg-fill">
      <Carousel
        defaultIndex={initialIndex}
        data={photos}
        loop={false}
        overscrollEnabled={false}
        // The default mode returns to the same photo if the finger rests before it lifts.
        snapMode="nearest"
        snapMomentum={FLING_PROJECTION_SECONDS}
        scrollEnabled={photos.length > 1}
        style={{ width: '100%', height }}
        onConfigurePanGesture={configurePanGesture}
        onSnapToItem={(index) => {
          setCurrentIndex(index);
          onIndexChange?.(index);
        }}
        renderItem={({ item, index }) => (
          <TapTarget
            label={t('item.photos.open', { position: index + 1, total: photos.length })}
            onPress={() => navigation.navigate('PhotoViewer', { urls, index })}
          >
            <Photo
              url={item.fullUrl}
              contentFit={contentFit}
              placeholderUrl={item.thumbnailUrl}
              className="flex-1"
            />
          </TapTarget>
        )}
      />
      {photos.length > 1 && (
        <View className="absolute right-4" style={{ bottom: counterOffset, pointerEvents: 'none' }}>
          <Pill
            tone="scrim"
            label={`${Math.min(currentIndex + 1, photos.length)} / ${photos.length}`}
          />
        </View>
      )}
    </View>
  );
}
