import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/ui';

export function HomeSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="gap-3 overflow-hidden px-4">
        <View className="mb-5 flex-row gap-3">
          {Array.from({ length: 5 }, (_, index) => (
            <SkeletonBlock key={index} className="size-16 rounded-full" />
          ))}
        </View>
        <SkeletonBlock className="h-44 rounded-lg" />
        <SkeletonBlock className="h-16 rounded-lg" />
        <SkeletonBlock className="mt-3 h-6 w-1/2 rounded-xs" />
        <SkeletonBlock className="h-48 w-3/4 rounded-lg" />
      </View>
    </Skeleton>
  );
}
