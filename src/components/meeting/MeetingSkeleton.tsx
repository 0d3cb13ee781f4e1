import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

export function MeetingSkeleton() {
  const checklistRow = (
    <View className="flex-row items-center gap-3">
      <Skeleton className="size-6 rounded-full" />
      <Skeleton className="h-3.5 w-2/3 rounded-full" />
    </View>
  );
  return (
    <SkeletonGroup className="gap-3">
      <Card>
        <Skeleton className="h-24" />
        <View className="flex-row items-center gap-3.5 p-3.5">
          <Skeleton className="size-14 rounded-xl" />
          <Skeleton className="h-4 w-2/5 rounded-full" />
        </View>
      </Card>
      <View className="flex-row gap-2.5">
        <Skeleton className="h-11 flex-1 rounded-control" />
        <Skeleton className="h-11 flex-1 rounded-control" />
      </View>
      <Card className="gap-5 p-3.5">
        <Skeleton className="h-4 w-1/3 rounded-full" />
        {checklistRow}
        {checklistRow}
        {checklistRow}
        {checklistRow}
      </Card>
    </SkeletonGroup>
  );
}

export function ProposalSkeleton() {
  const fieldLabel = <Skeleton className="h-3 w-16 rounded-full" />;
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="h-20 rounded-control" />
      {fieldLabel}
      <Skeleton className="h-[52px] rounded-control" />
      <View className="flex-row gap-2">
        <Skeleton className="h-9 flex-[3] rounded-full" />
        <Skeleton className="h-9 flex-[2] rounded-full" />
        <Skeleton className="h-9 flex-[2] rounded-full" />
      </View>
      {fieldLabel}
      <View className="flex-row gap-2.5">
        <Skeleton className="h-[52px] flex-[3] rounded-control" />
        <Skeleton className="h-[52px] flex-[2] rounded-control" />
      </View>
      {fieldLabel}
      <Skeleton className="h-44 rounded-card" />
    </SkeletonGroup>
  );
}
