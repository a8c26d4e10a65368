import { STAR_VALUES } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Skeleton, SkeletonBlock } from '@/ui';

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

/** The rating summary, the star filter and the first reviews. */
export function ReviewsScreenSkeleton(): ReactNode {
  return (
    <View className="gap-3">
      <Card className="gap-4 p-4">
        <SkeletonBlock className="h-5 w-3/5 rounded-xs" />
        <View className="flex-row items-center gap-5">
          <SkeletonBlock className="size-20 rounded-md" />
          <View className="flex-1 gap-3">
            {STAR_VALUES.map((stars) => (
              <SkeletonBlock key={stars} className="h-1.5 rounded-full" />
            ))}
          </View>
        </View>
      </Card>
      <View className="flex-row gap-2">
        {STAR_VALUES.map((stars) => (
          <SkeletonBlock key={stars} className="h-9 flex-1 rounded-full" />
        ))}
      </View>
      <ReviewsSkeleton className="rounded-lg bg-card p-4" />
    </View>
  );
}
