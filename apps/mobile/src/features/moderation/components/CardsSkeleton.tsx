import type { ReactNode } from 'react';

import { Card, Skeleton, SkeletonBlock, SkeletonRow } from '@/ui';

export function CardsSkeleton(): ReactNode {
  return (
    <Skeleton count={3}>
      <Card className="gap-3 p-4">
        <SkeletonRow imageClassName="size-10 rounded-full" />
        <SkeletonBlock className="h-24 rounded-md" />
        <SkeletonBlock className="h-11 rounded-full" />
      </Card>
    </Skeleton>
  );
}
