import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

function ItemCardSkeleton() {
  return (
    <Card className="flex-1">
      <Skeleton className="aspect-[8/7] w-full" />
      <View className="gap-2.5 px-2 py-4">
        <Skeleton className="h-3.5 rounded-full" />
        <Skeleton className="h-3.5 w-3/4 rounded-full" />
        <Skeleton className="h-3.5 w-1/2 rounded-full" />
      </View>
    </Card>
  );
}

export function ItemGridSkeleton({ rowCount = 2 }: { rowCount?: number }) {
  return (
    <SkeletonGroup className="gap-3">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row gap-3">
          <ItemCardSkeleton />
          <ItemCardSkeleton />
        </View>
      ))}
    </SkeletonGroup>
  );
}
