import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Skeleton, SkeletonBlock, SkeletonRow } from '@/ui';

import { OfferTableSkeleton } from './OfferTable';

const FACT_COUNT = 4;

function InboxCardBlocks({ children }: { children?: ReactNode }): ReactNode {
  return (
    <Card className="gap-3 p-4">
      <SkeletonRow imageClassName="size-9 rounded-full" className="w-1/2" />
      <SkeletonBlock className="mt-1 h-5 w-3/5 rounded-xs" />
      <SkeletonBlock className="h-3.5 rounded-xs" />
      <SkeletonBlock className="h-3.5 w-4/5 rounded-xs" />
      {children}
    </Card>
  );
}

export function InboxSkeleton(): ReactNode {
  return (
    <Skeleton count={4}>
      <InboxCardBlocks />
    </Skeleton>
  );
}

export function InboxRequestSkeleton(): ReactNode {
  return (
    <Skeleton>
      <InboxCardBlocks>
        {Array.from({ length: FACT_COUNT }, (_, index) => (
          <View key={index} className="mt-1 flex-row justify-between border-t border-divider pt-4">
            <SkeletonBlock className="h-3.5 w-1/3 rounded-xs" />
            <SkeletonBlock className="h-3.5 w-1/4 rounded-xs" />
          </View>
        ))}
      </InboxCardBlocks>
    </Skeleton>
  );
}

export function OfferComparisonSkeleton(): ReactNode {
  return (
    <View className="gap-3">
      <Card className="p-3">
        <SkeletonRow imageClassName="size-16 rounded-md" />
      </Card>
      <OfferTableSkeleton />
    </View>
  );
}
