import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SkeletonCategoryGrid } from '@/features/categories';
import { Card, Skeleton, SkeletonBlock, SkeletonRow } from '@/ui';

export function HomeSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="gap-3 overflow-hidden px-4">
        <View className="flex-row gap-3">
          {Array.from({ length: 5 }, (_, index) => (
            <View key={index} className="items-center gap-2">
              <SkeletonBlock className="size-[66px] rounded-full" />
              <SkeletonBlock className="h-3 w-12 rounded-xs" />
            </View>
          ))}
        </View>
        <SkeletonCategoryGrid count={8} columnCount={4} />
        <Card className="px-4 py-3">
          <SkeletonRow imageClassName="size-10 rounded-full" />
        </Card>
        <SkeletonBlock className="mt-3 h-6 w-1/2 rounded-xs" />
        <View className="flex-row gap-3">
          <SkeletonBlock className="h-60 w-4/5 rounded-lg" />
          <SkeletonBlock className="h-60 w-4/5 rounded-lg" />
        </View>
      </View>
    </Skeleton>
  );
}
