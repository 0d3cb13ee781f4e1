import { View } from 'react-native';

import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

/** The message list and the composer. */
export function MessagesSkeleton() {
  return (
    <>
      <View className="flex-1 justify-end overflow-hidden p-4">
        <SkeletonGroup className="gap-1.5">
          <Skeleton className="h-10 w-3/5 rounded-[18px]" />
          <Skeleton className="h-10 w-1/2 self-end rounded-[18px]" />
          <Skeleton className="h-16 w-2/3 rounded-[18px]" />
          <Skeleton className="h-10 w-2/5 self-end rounded-[18px]" />
        </SkeletonGroup>
      </View>
      <ScreenFooter>
        <SkeletonGroup className="flex-row gap-2.5">
          <Skeleton className="h-[46px] flex-1 rounded-full" />
          <Skeleton className="h-[46px] w-[46px] rounded-full" />
        </SkeletonGroup>
      </ScreenFooter>
    </>
  );
}

export function ChatSkeleton() {
  return (
    <>
      <View className="rounded-b-header border-b border-border bg-card px-4 pb-3 pt-1">
        <SkeletonGroup className="gap-2">
          <Skeleton className="h-1 rounded-full" />
          <Skeleton className="h-3 w-14 rounded-full" />
          <View className="flex-row gap-2">
            <Skeleton className="h-20 flex-1 rounded-control" />
            <Skeleton className="h-20 flex-1 rounded-control" />
          </View>
          <View className="flex-row items-center justify-between">
            <Skeleton className="h-4 w-2/5 rounded-full" />
            <Skeleton className="h-11 w-28 rounded-control" />
          </View>
        </SkeletonGroup>
      </View>
      <MessagesSkeleton />
    </>
  );
}
