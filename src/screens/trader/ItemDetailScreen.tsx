import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DetailSkeleton } from '@/components/detail/DetailSkeleton';
import { FLOATING_HEADER_HEIGHT, FloatingHeader } from '@/components/detail/FloatingHeader';
import { ItemActions } from '@/components/detail/ItemActions';
import { ItemDescription } from '@/components/detail/ItemDescription';
import { ItemMenu } from '@/components/detail/ItemMenu';
import { useDisplayedItem } from '@/components/detail/useDisplayedItem';
import { Photo } from '@/components/item/Photo';
import { PhotoCarousel } from '@/components/item/PhotoCarousel';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Notice } from '@/components/ui/Notice';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { RootScreenProps } from '@/navigation/types';
import { getErrorMessage } from '@/utils/errorMessage';

/** How far the text panel's rounded corners reach over the photo. */
const PANEL_OVERLAP = 24;
const MAX_PHOTO_HEIGHT_RATIO = 0.42;

export function ItemDetailScreen({ navigation, route }: RootScreenProps<'ItemDetail'>) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { width, height } = useWindowDimensions();
  const { query, item, isGone } = useDisplayedItem(route.params.itemId);
  const insets = useSafeAreaInsets();
  const [isPhotoHidden, setIsPhotoHidden] = useState(false);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const detail = query.currentData;
  const hasFailed = query.isError && !query.isFetching;

  if (isGone || (!item && hasFailed)) {
    return (
      <ScrollScreen header={<ScreenHeader title={t('item.title')} />}>
        {isGone ? (
          <EmptyState
            icon="cube"
            title={t('item.gone.title')}
            message={t('item.gone.message')}
            action={{
              label: t('item.gone.action'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
            }}
          />
        ) : (
          <ErrorState error={query.error} onRetry={query.refetch} />
        )}
      </ScrollScreen>
    );
  }

  const isOwner = item?.ownerId === user?.id;
  const photoHeight = Math.min(width, height * MAX_PHOTO_HEIGHT_RATIO) + PANEL_OVERLAP;
  const photoHiddenOffset = photoHeight - PANEL_OVERLAP - insets.top - FLOATING_HEADER_HEIGHT;

  return (
    <View className="flex-1">
      <ScrollScreen
        surface="card"
        contentClassName=""
        footer={
          item ? (
            <ItemActions item={item} isOwner={isOwner} />
          ) : (
            <Skeleton className="h-[52px] rounded-control" />
          )
        }
        onRefresh={query.refetch}
        onScroll={({ nativeEvent }) =>
          setIsPhotoHidden(nativeEvent.contentOffset.y > photoHiddenOffset)
        }
      >
        {detail ? (
          <PhotoCarousel
            key={detail.photoKeys.join()}
            photos={detail.photos}
            height={photoHeight}
            counterOffset={PANEL_OVERLAP + 12}
          />
        ) : (
          <View style={{ height: photoHeight }}>
            <Photo url={item?.thumbnailUrl} className="flex-1" />
          </View>
        )}
        <View
          className="overflow-hidden rounded-t-header bg-card"
          style={{ marginTop: -PANEL_OVERLAP }}
        >
          <OfflineBanner />
          <View className="gap-3.5 p-4">
            {item && <ItemDescription item={item} isOwner={isOwner} />}
            {!detail && !hasFailed && <DetailSkeleton hasCard={item !== undefined} />}
            {!detail && hasFailed && (
              <Notice
                tone="warning"
                icon="alert-circle"
                message={getErrorMessage(query.error)}
                actions={[{ label: t('common.retry'), onPress: () => void query.refetch() }]}
              />
            )}
          </View>
        </View>
      </ScrollScreen>
      <FloatingHeader
        hasPhoto={item !== undefined}
        title={isPhotoHidden ? item?.title : undefined}
        onOpenMenu={detail && !isOwner ? () => setIsMenuOpen(true) : undefined}
      />
      {detail && !isOwner && (
        <ItemMenu open={isMenuOpen} onClose={() => setIsMenuOpen(false)} item={detail} />
      )}
    </View>
  );
}
