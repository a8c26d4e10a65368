import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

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
