import type { ReactNode } from 'react';
import { View, type AccessibilityActionEvent, type ViewProps } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AdjustableViewProps extends ViewProps {
  label: string;
  valueText: string;
  index: number;
  count: number;
  onIndexChange: (index: number) => void;
}

/** A view whose `index` a screen reader changes with a swipe up or down. */
export function AdjustableView({
  label,
  valueText,
  index,
  count,
  onIndexChange,
  ...viewProps
}: AdjustableViewProps): ReactNode {
  function handleAction({ nativeEvent }: AccessibilityActionEvent): void {
    const nextIndex = index + (nativeEvent.actionName === 'increment' ? 1 : -1);
    if (nextIndex >= 0 && nextIndex < count) onIndexChange(nextIndex);
  }

  return (
    <View
      {...viewProps}
      accessible
      // iOS gives role="slider" no adjustable trait.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={count - 1}
      aria-valuenow={index}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAction}
    />
  );
}
