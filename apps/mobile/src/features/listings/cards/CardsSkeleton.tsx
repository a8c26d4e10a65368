import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/theme';
import { RowsSkeleton, Skeleton, SkeletonBlock } from '@/ui';

import type { CardLayout } from '../kinds';

function CardSkeleton({ isTile }: { isTile: boolean }): ReactNode {
  return (
    <View className={`flex-1 overflow-hidden bg-card ${isTile ? 'rounded-md' : 'rounded-lg'}`}>
      <SkeletonBlock className={isTile ? 'aspect-[4/3]' : 'aspect-[3/2]'} />
      <View className={isTile ? 'gap-2.5 p-3' : 'gap-4 p-4 pb-10'}>
        <SkeletonBlock className="h-5 w-2/5 rounded-xs" />
        <SkeletonBlock className="h-3 w-4/5 rounded-xs" />
        <SkeletonBlock className="h-3 w-3/5 rounded-xs" />
      </View>
    </View>
  );
}

export function CardsSkeleton({ layout }: { layout: CardLayout }): ReactNode {
  const hasLargeText = useHasLargeText();
  if (layout === 'job') return <RowsSkeleton imageClassName="m-1 mb-10 size-14 rounded-md" />;

  const isTile = layout === 'tile';
  return (
    <Skeleton count={3}>
      <View className="flex-row gap-3">
        <CardSkeleton isTile={isTile} />
        {isTile && !hasLargeText ? <CardSkeleton isTile /> : null}
      </View>
    </Skeleton>
  );
}
