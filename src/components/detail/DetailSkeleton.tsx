import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

/** The placeholder of the text under the photos. `hasCard` omits what a cached card provides. */
export function DetailSkeleton({ hasCard }: { hasCard: boolean }) {
  return (
    <SkeletonGroup className="gap-3.5">
      {!hasCard && (
        <>
          <Skeleton className="h-3 w-2/3 rounded-full" />
          <Skeleton className="h-6 w-5/6 rounded-full" />
          <Skeleton className="h-4 w-1/2 rounded-full" />
          <Skeleton className="mt-1 h-3.5 rounded-full" />
          <Skeleton className="h-3.5 w-3/4 rounded-full" />
          <Skeleton className="mt-1 h-9 w-2/5 rounded-full" />
        </>
      )}
      <View className="flex-row items-center gap-3">
        <Skeleton className="size-10 rounded-full" />
        <View className="flex-1 gap-2">
          <Skeleton className="h-3.5 w-1/2 rounded-full" />
          <Skeleton className="h-3 w-1/3 rounded-full" />
        </View>
      </View>
    </SkeletonGroup>
  );
}
