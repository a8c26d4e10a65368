import type { ReactNode } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  className?: string;
}

export function ProgressBar({ fraction, label, className = '' }: ProgressBarProps): ReactNode {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={`h-1 overflow-hidden rounded-full bg-field ${className}`}
    >
      <View className="h-1 rounded-full bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}
