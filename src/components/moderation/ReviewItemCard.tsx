import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ReviewItem } from '@/api/generated';
import { BandLabel } from '@/components/item/BandLabel';
import { Card, Divider } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { TraderName } from '@/components/user/TraderName';
import { useCategories } from '@/hooks/useCategories';
import { useCities } from '@/hooks/useCities';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useWantedLabel } from '@/hooks/useWantedLabel';
import { joinDetails } from '@/utils/text';

import { ReviewPhotos, useReviewPhotoHeight } from './ReviewPhotos';
import { UserHistoryLines } from './UserHistoryLines';

/** The whole listing, with nothing truncated, and its owner's history. */
export function ReviewItemCard({ item }: { item: ReviewItem }) {
  const { t } = useTranslation();
  const { getCategoryName } = useCategories();
  const { formatLocation } = useCities();
  const wantedLabel = useWantedLabel(item);
  // On a short window the photo fills the view, so the title goes above it.
  const isShortWindow = useIsShortWindow();
  const heading = (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
      <Text variant="heading" role="heading" className="shrink">
        {item.title}
      </Text>
      <BandLabel band={item.band} />
    </View>
  );

  return (
    <Card>
      {isShortWindow && <View className="px-3 py-2.5">{heading}</View>}
      <ReviewPhotos photos={item.photos} />
      <View className="gap-1.5 p-3">
        {!isShortWindow && heading}
        <Text variant="secondary" weight="medium">
          {joinDetails(
            getCategoryName(item.categoryId),
            t(`common.condition.${item.condition}`),
            item.mode === 'auction' && t('moderation.queue.auction'),
          )}
        </Text>
        {item.description ? <Text variant="secondary">{item.description}</Text> : null}
        <Text variant="secondary" color="muted">
          {joinDetails(wantedLabel, formatLocation(item.cityCode, item.district))}
        </Text>
        <Divider className="my-1" />
        <View className="gap-0.5">
          <TraderName user={item.owner.user} variant="label" />
          <UserHistoryLines history={item.owner} />
        </View>
      </View>
    </Card>
  );
}

export function ReviewItemSkeleton() {
  const height = useReviewPhotoHeight();
  const isShortWindow = useIsShortWindow();
  const heading = <Skeleton className="h-4 w-2/3 rounded-full" />;
  return (
    <SkeletonGroup>
      <Card>
        {isShortWindow && <View className="px-3 py-3.5">{heading}</View>}
        <View style={{ height }}>
          <Skeleton className="flex-1" />
        </View>
        <View className="gap-3 p-3">
          {!isShortWindow && heading}
          <Skeleton className="h-3 w-1/2 rounded-full" />
          <Skeleton className="h-3 w-full rounded-full" />
          <Divider />
          <Skeleton className="h-3 w-3/4 rounded-full" />
        </View>
      </Card>
    </SkeletonGroup>
  );
}
