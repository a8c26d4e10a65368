import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/ui';

export function MessagesSkeleton(): ReactNode {
  return (
    <Skeleton count={2} className="gap-2.5 px-4">
      <View className="gap-2.5">
        <SkeletonBlock className="h-[78px] w-3/4 rounded-lg rounded-bl-xs" />
        <SkeletonBlock className="h-[54px] w-3/5 self-end rounded-lg rounded-br-xs" />
      </View>
    </Skeleton>
  );
}
