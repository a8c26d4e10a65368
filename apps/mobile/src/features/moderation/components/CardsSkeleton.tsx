import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Skeleton, SkeletonBlock } from '@/ui';

export function CardsSkeleton(): ReactNode {
  return (
    <Skeleton count={3}>
      <Card className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          <SkeletonBlock className="size-10 rounded-full" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-4 w-2/5 rounded-xs" />
            <SkeletonBlock className="h-3 w-3/5 rounded-xs" />
          </View>
        </View>
        <SkeletonBlock className="h-24 rounded-md" />
        <SkeletonBlock className="h-11 rounded-full" />
      </Card>
    </Skeleton>
  );
}
