import { View } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

const CARD_INDEXES = [0, 1, 2];

function TraderRowSkeleton({ avatarClassName }: { avatarClassName: string }) {
  return (
    <View className="flex-row items-center gap-3">
      <Skeleton className={`rounded-full ${avatarClassName}`} />
      <Skeleton className="h-3.5 w-2/5 rounded-full" />
    </View>
  );
}

function ComplaintOverviewSkeleton() {
  return (
    <>
      <Skeleton className="h-6 w-2/5 rounded-full" />
      <Skeleton className="h-4 w-3/5 rounded-full" />
      <Skeleton className="h-3.5 w-4/5 rounded-full" />
    </>
  );
}

function TraderCardSkeleton() {
  return (
    <Card className="gap-3 p-3">
      <TraderRowSkeleton avatarClassName="size-10" />
      <Skeleton className="h-3 w-3/4 rounded-full" />
      <Skeleton className="h-11 rounded-control" />
    </Card>
  );
}

export function ComplaintQueueSkeleton() {
  return (
    <SkeletonGroup className="gap-3">
      {CARD_INDEXES.map((index) => (
        <Card key={index} className="gap-3 p-3.5">
          <ComplaintOverviewSkeleton />
          <Divider />
          <TraderRowSkeleton avatarClassName="size-7" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}

export function ComplaintDetailSkeleton() {
  return (
    <SkeletonGroup className="gap-3">
      <Card className="gap-3 p-3">
        <ComplaintOverviewSkeleton />
      </Card>
      <Skeleton className="mt-2 h-4 w-2/5 rounded-full" />
      <TraderCardSkeleton />
    </SkeletonGroup>
  );
}

export function TraderListSkeleton() {
  return (
    <SkeletonGroup className="gap-3">
      {CARD_INDEXES.map((index) => (
        <TraderCardSkeleton key={index} />
      ))}
    </SkeletonGroup>
  );
}
