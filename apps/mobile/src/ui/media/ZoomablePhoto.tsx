import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Photo } from './Photo';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomablePhotoProps {
  url: string;
  label: string;
  width: number;
  height: number;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Pinch or double-tap to zoom, and drag while zoomed. */
export function ZoomablePhoto({
  url,
  label,
  width,
  height,
  isZoomed,
  onZoomChange,
}: ZoomablePhotoProps): ReactNode {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const clampOffset = (offset: number, length: number, currentScale: number): number => {
    'worklet';
    const maxOffset = (length * (currentScale - 1)) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  };

  const settleAtScale = (targetScale: number): void => {
    'worklet';
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clampOffset(offsetX.get(), width, targetScale)));
    offsetY.set(withTiming(clampOffset(offsetY.get(), height, targetScale)));
    scheduleOnRN(onZoomChange, targetScale > 1);
  };

  const pinch = Gesture.Pinch()
    .onChange((event) => scale.set(clamp(scale.get() * event.scaleChange, 1, MAX_SCALE)))
    .onEnd(() => settleAtScale(scale.get()));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .onChange((event) => {
      offsetX.set(clampOffset(offsetX.get() + event.changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, height, scale.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onEnd(() => settleAtScale(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={{ width, height, overflow: 'hidden' }}>
        <Animated.View style={[{ width, height }, animatedStyle]}>
          <Photo url={url} size="full" contentFit="contain" label={label} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
