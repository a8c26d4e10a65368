import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Skeleton, SkeletonBlock } from '@/ui';

/** Cards with a leading image of `imageClassName`, two lines of text and a footer. */
export function RequestCardsSkeleton({ imageClassName }: { imageClassName: string }): ReactNode {
  return (
    <Skeleton count={4}>
      <Card className="gap-3 p-3">
        <View className="min-h-16 flex-row items-center gap-3">
          <SkeletonBlock className={imageClassName} />
          <View className="flex-1 gap-2.5">
            <SkeletonBlock className="h-4 w-3/5 rounded-xs" />
            <SkeletonBlock className="h-3 w-4/5 rounded-xs" />
          </View>
        </View>
        <SkeletonBlock className="h-px" />
        <SkeletonBlock className="m-1 h-3.5 w-2/5 rounded-xs" />
      </Card>
    </Skeleton>
  );
}
