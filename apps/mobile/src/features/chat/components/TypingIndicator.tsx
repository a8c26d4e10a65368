import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useIsPeerTyping } from '../typing';

const DOT_DELAYS_MS = [0, 160, 320];

function TypingDot({ delayMs }: { delayMs: number }): ReactNode {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(
    () => opacity.set(withDelay(delayMs, withRepeat(withTiming(0.3, { duration: 480 }), -1, true))),
    [delayMs, opacity],
  );
  return (
    <Animated.View style={animatedStyle}>
      <View className="size-2 rounded-full bg-subtle" />
    </Animated.View>
  );
}

export function TypingIndicator({ conversationId }: { conversationId: string }): ReactNode {
  if (!useIsPeerTyping(conversationId)) return null;
  return (
    <View
      accessible
      role="status"
      aria-label="Typing"
      className="ml-4 mt-2.5 flex-row gap-1 self-start rounded-lg rounded-bl-xs bg-card p-4"
    >
      {DOT_DELAYS_MS.map((delayMs) => (
        <TypingDot key={delayMs} delayMs={delayMs} />
      ))}
    </View>
  );
}
