import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const HOLD_DURATION_MS = 250;
const MAX_TAP_DISTANCE = 10;
// On Android a gesture also gets the touches on a transparent button above it, and cancels them.
const HEADER_HEIGHT = 66;
const SWIPE_DISTANCE = 100;
// A quick flick counts as far as it would travel in this time.
const PROJECTION_SECONDS = 0.1;

export type Step = 1 | -1;

interface StoryGestureAreaProps {
  /** Receives the distance of a downward drag. */
  dragOffset: SharedValue<number>;
  onStoryStep: (step: Step) => void;
  onBusinessStep: (step: Step) => void;
  onHoldChange: (isHeld: boolean) => void;
  onClose: () => void;
}

/** A screen reader's equivalent of a tap on that part of the image. */
function TapZone({
  label,
  className,
  onActivate,
}: {
  label: string;
  className: string;
  onActivate: () => void;
}): ReactNode {
  return (
    <View
      accessible
      role="button"
      aria-label={label}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onActivate}
      className={className}
    />
  );
}

/** Tap to change story, hold to pause, swipe sideways to change business, swipe down to close. */
export function StoryGestureArea({
  dragOffset,
  onStoryStep,
  onBusinessStep,
  onHoldChange,
  onClose,
}: StoryGestureAreaProps): ReactNode {
  const { width } = useWindowDimensions();

  const tap = Gesture.Tap()
    .hitSlop({ top: -HEADER_HEIGHT })
    .maxDuration(HOLD_DURATION_MS)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((event) => scheduleOnRN(onStoryStep, event.x < width / 3 ? -1 : 1));
  const hold = Gesture.LongPress()
    .hitSlop({ top: -HEADER_HEIGHT })
    .minDuration(HOLD_DURATION_MS)
    .maxDistance(width * 2)
    .shouldCancelWhenOutside(false)
    .onStart(() => scheduleOnRN(onHoldChange, true))
    .onFinalize(() => scheduleOnRN(onHoldChange, false));
  const pan = Gesture.Pan()
    .minDistance(MAX_TAP_DISTANCE)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event, isSuccessful) => {
      const distanceX = event.translationX + event.velocityX * PROJECTION_SECONDS;
      const distanceY = event.translationY + event.velocityY * PROJECTION_SECONDS;
      if (isSuccessful && distanceY > Math.max(SWIPE_DISTANCE, Math.abs(distanceX))) {
        scheduleOnRN(onClose);
        return;
      }
      dragOffset.set(withTiming(0));
      if (isSuccessful && Math.abs(distanceX) > SWIPE_DISTANCE) {
        scheduleOnRN(onBusinessStep, distanceX < 0 ? 1 : -1);
      }
    });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(tap, hold, pan)}>
      <View collapsable={false} className="absolute inset-0 flex-row">
        <TapZone label="Previous story" className="flex-1" onActivate={() => onStoryStep(-1)} />
        <TapZone label="Next story" className="flex-[2]" onActivate={() => onStoryStep(1)} />
      </View>
    </GestureDetector>
  );
}
