import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const PRESSED_SCALE = 0.97;
// Reanimated skips a spring when the system asks for reduced motion.
const PRESS_SPRING = { duration: 200, dampingRatio: 1 };

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** Classes for the visible surface, which scales when pressed. */
  className?: string;
  /** Classes that place the control in its parent, such as `flex-1` or `absolute`. */
  containerClassName?: string;
  /**
   * Grows the surface to the control's height. Only for a control that its parent sizes: on a
   * phone, a content-sized one would take all of the parent's free height.
   */
  fillsHeight?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control. Never nest two: a screen reader cannot reach the inner one. */
export function Touchable({
  className = '',
  containerClassName,
  fillsHeight = false,
  style,
  children,
  ...pressableProps
}: TouchableProps): ReactNode {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const growStyle = { flexGrow: fillsHeight ? 1 : 0 };

  return (
    <Pressable
      role="button"
      {...pressableProps}
      className={containerClassName}
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, PRESS_SPRING))}
      onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
    >
      <Animated.View style={[growStyle, animatedStyle]}>
        <View className={className} style={[growStyle, style]}>
          {children}
        </View>
      </Animated.View>
    </Pressable>
  );
}
