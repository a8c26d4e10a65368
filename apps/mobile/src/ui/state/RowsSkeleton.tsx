import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../primitives/Card';
import { Skeleton, SkeletonBlock } from './Skeleton';

interface SkeletonRowProps {
  imageClassName: string;
  className?: string;
}

/** A leading image of `imageClassName` and two lines of text. Place it in a Skeleton. */
export function SkeletonRow({ imageClassName, className = '' }: SkeletonRowProps): ReactNode {
  return (
    <View className={`flex-row items-center gap-3 ${className}`}>
      <SkeletonBlock className={imageClassName} />
      <View className="flex-1 gap-2.5">
        <SkeletonBlock className="h-4 w-3/5 rounded-xs" />
        <SkeletonBlock className="h-3 w-4/5 rounded-xs" />
      </View>
    </View>
  );
}

interface RowsSkeletonProps {
  imageClassName?: string;
  count?: number;
  /** Adds a divider and one more line to each card. */
  hasFooter?: boolean;
}

/** A list of cards that each hold one SkeletonRow. */
export function RowsSkeleton({
  imageClassName = 'size-12 rounded-full',
  count = 6,
  hasFooter = false,
}: RowsSkeletonProps): ReactNode {
  return (
    <Skeleton count={count}>
      <Card className="gap-3 p-3">
        <SkeletonRow imageClassName={imageClassName} />
        {hasFooter ? (
          <View className="border-t border-divider px-1 pb-1 pt-4">
            <SkeletonBlock className="h-3.5 w-2/5 rounded-xs" />
          </View>
        ) : null}
      </Card>
    </Skeleton>
  );
}
