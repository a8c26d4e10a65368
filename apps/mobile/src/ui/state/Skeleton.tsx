import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from '../primitives/Card';

interface SkeletonProps {
  /** How many times `children` repeats. */
  count?: number;
  className?: string;
  children: ReactNode;
}

/** Pulses a layout of SkeletonBlocks that has the geometry of the content to come. */
export function Skeleton({ count = 1, className = 'gap-3', children }: SkeletonProps): ReactNode {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View style={animatedStyle}>
      <View accessible role="progressbar" aria-label="Loading" className={className}>
        {Array.from({ length: count }, (_, index) => (
          <View key={index}>{children}</View>
        ))}
      </View>
    </Animated.View>
  );
}

/** `className` sets the dimensions and the radius. */
export function SkeletonBlock({ className }: { className: string }): ReactNode {
  return <View className={`bg-divider ${className}`} />;
}

/** Cards with a leading image of `imageClassName` and two lines of text. */
export function RowsSkeleton({
  imageClassName = 'size-12 rounded-full',
  count = 6,
}: {
  imageClassName?: string;
  count?: number;
}): ReactNode {
  return (
    <Skeleton count={count}>
      <Card className="flex-row items-center gap-3 p-3">
        <SkeletonBlock className={imageClassName} />
        <View className="flex-1 gap-2.5">
          <SkeletonBlock className="h-4 w-3/5 rounded-xs" />
          <SkeletonBlock className="h-3 w-4/5 rounded-xs" />
        </View>
      </Card>
    </Skeleton>
  );
}
