import { MAX_ACTIVE_STORIES } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/ui';

/** "3 of 10 live", over one segment per allowed story. */
export function StoryQuota({ count }: { count: number }): ReactNode {
  const usedClassName = count >= MAX_ACTIVE_STORIES ? 'bg-highlight' : 'bg-primary';
  return (
    <View className="gap-2">
      <Text variant="heading">
        {count} of {MAX_ACTIVE_STORIES} live
      </Text>
      <View aria-hidden className="flex-row gap-[3px]">
        {Array.from({ length: MAX_ACTIVE_STORIES }, (_, index) => (
          <View
            key={index}
            className={`h-1.5 flex-1 rounded-full ${index < count ? usedClassName : 'bg-divider'}`}
          />
        ))}
      </View>
    </View>
  );
}
