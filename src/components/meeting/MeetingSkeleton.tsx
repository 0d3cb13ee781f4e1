import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

export function MeetingSkeleton() {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="h-44 rounded-card" />
      <View className="flex-row gap-2.5">
        <Skeleton className="h-11 flex-1 rounded-control" />
        <Skeleton className="h-11 flex-1 rounded-control" />
      </View>
      <Skeleton className="h-56 rounded-card" />
      <Skeleton className="h-16 rounded-card" />
    </SkeletonGroup>
  );
}

export function ProposalSkeleton() {
  return (
    <SkeletonGroup className="gap-5">
      <Skeleton className="h-20 rounded-control" />
      <Skeleton className="h-[52px] rounded-control" />
      <View className="flex-row gap-2.5">
        <Skeleton className="h-[52px] flex-[3] rounded-control" />
        <Skeleton className="h-[52px] flex-[2] rounded-control" />
      </View>
      <Skeleton className="h-44 rounded-card" />
    </SkeletonGroup>
  );
}
