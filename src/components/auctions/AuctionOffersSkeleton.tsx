import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListSkeleton, Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

export function OfferListSkeleton() {
  return <ListSkeleton layout="cards" rowCount={3} thumbnailSize={useIsNarrowWindow() ? 52 : 72} />;
}

/** `AuctionSummary` and the offers under it. */
export function AuctionOffersSkeleton() {
  const isNarrow = useIsNarrowWindow();
  return (
    <View className="gap-3 overflow-hidden p-4">
      <SkeletonGroup className="gap-3">
        <Card>
          <Skeleton className={isNarrow ? 'h-20' : 'h-32'} />
          <View className="gap-3 p-3.5">
            <Skeleton className="h-4 w-1/2 rounded-full" />
            <Skeleton className="h-3.5 w-2/5 rounded-full" />
          </View>
        </Card>
        <View className="gap-2 py-0.5">
          <Skeleton className="h-4 w-20 rounded-full" />
          <Skeleton className="h-3 w-3/4 rounded-full" />
        </View>
      </SkeletonGroup>
      <OfferListSkeleton />
    </View>
  );
}
