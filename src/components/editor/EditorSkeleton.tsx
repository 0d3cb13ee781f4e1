import { Fragment } from 'react';

import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

export function EditorSkeleton() {
  return (
    <SkeletonGroup className="gap-2.5">
      <Skeleton className="mb-4 h-1 rounded-full" />
      {['aspect-[2]', 'h-[52px]', 'h-[52px]', 'h-24'].map((sizeClassName, index) => (
        <Fragment key={index}>
          <Skeleton className="mt-2 h-3 w-20 rounded-full" />
          <Skeleton className={`rounded-control ${sizeClassName}`} />
        </Fragment>
      ))}
    </SkeletonGroup>
  );
}
