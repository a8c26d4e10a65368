import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const STORY_DURATION_MS = 5_000;

interface TimerProps {
  isRunning: boolean;
  onComplete: () => void;
}

/** Fills over STORY_DURATION_MS of running time. */
function TimedFill({ isRunning, onComplete }: TimerProps): ReactNode {
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  const reportCompletion = useEffectEvent(onComplete);

  useEffect(() => {
    if (!isRunning) return;
    const handleCompletion = (): void => reportCompletion();
    const config = {
      duration: (1 - progress.get()) * STORY_DURATION_MS,
      easing: Easing.linear,
      // This animation is the timer: reduced motion would end it at once.
      reduceMotion: ReduceMotion.Never,
    };
    progress.set(
      withTiming(1, config, (hasFinished) => {
        if (hasFinished) scheduleOnRN(handleCompletion);
      }),
    );
    return () => cancelAnimation(progress);
  }, [isRunning, progress]);

  return (
    <Animated.View style={[{ flex: 1, transformOrigin: 'left' }, animatedStyle]}>
      <View className="flex-1 bg-white" />
    </Animated.View>
  );
}

interface StoryProgressProps extends TimerProps {
  index: number;
  count: number;
}

/** One segment per story. A new `key` restarts the timer. */
export function StoryProgress({ index, count, ...timerProps }: StoryProgressProps): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Story ${index + 1} of ${count}`}
      className="flex-row gap-1 px-3 pt-3"
    >
      {Array.from({ length: count }, (_, segmentIndex) => (
        <View key={segmentIndex} className="h-[3px] flex-1 overflow-hidden rounded-full">
          <View
            className={`absolute inset-0 bg-white ${segmentIndex < index ? 'opacity-100' : 'opacity-40'}`}
          />
          {segmentIndex === index ? <TimedFill {...timerProps} /> : null}
        </View>
      ))}
    </View>
  );
}
