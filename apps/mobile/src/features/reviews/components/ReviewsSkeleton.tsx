import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/ui';

/** `className` sets the surface of each review. */
export function ReviewsSkeleton({ className }: { className: string }): ReactNode {
  return (
    <Skeleton count={3}>
      <View className={`gap-2.5 ${className}`}>
        <View className="flex-row items-center gap-3">
          <SkeletonBlock className="size-10 rounded-full" />
          <SkeletonBlock className="h-4 w-2/5 rounded-xs" />
        </View>
        <SkeletonBlock className="h-3.5 rounded-xs" />
        <SkeletonBlock className="h-3.5 w-3/4 rounded-xs" />
      </View>
    </Skeleton>
  );
}
