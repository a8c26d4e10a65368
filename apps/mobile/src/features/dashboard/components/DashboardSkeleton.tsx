import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Skeleton, SkeletonBlock, SkeletonRow } from '@/ui';

/** The count, the chart and the other metrics. Place it in a Skeleton. */
export function SkeletonStatistics(): ReactNode {
  return (
    <View className="gap-3">
      <SkeletonBlock className="h-7 w-24 rounded-xs" />
      <SkeletonBlock className="h-2.5 w-40 rounded-xs" />
      <SkeletonBlock className="h-24 rounded-sm" />
      <View className="flex-row gap-8 border-t border-divider pt-3">
        <SkeletonBlock className="h-11 flex-1 rounded-sm" />
        <SkeletonBlock className="h-11 flex-1 rounded-sm" />
        <SkeletonBlock className="h-11 flex-1 rounded-sm" />
      </View>
    </View>
  );
}

export function DashboardSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="gap-4">
        <SkeletonRow imageClassName="size-[52px] rounded-md" className="w-3/4" />
        <SkeletonBlock className="h-[70px] rounded-lg" />
        <Card className="gap-3 p-4 pt-6">
          <SkeletonBlock className="h-3 w-12 rounded-xs" />
          <SkeletonStatistics />
        </Card>
        <Card className="mt-8 px-4">
          {Array.from({ length: 4 }, (_, index) => (
            <View key={index} className="h-[53px] flex-row items-center gap-3">
              <SkeletonBlock className="size-6 rounded-full" />
              <SkeletonBlock className="h-4 w-2/5 rounded-xs" />
            </View>
          ))}
        </Card>
      </View>
    </Skeleton>
  );
}
