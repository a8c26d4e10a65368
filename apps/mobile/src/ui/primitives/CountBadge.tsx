import { MAX_BADGE_COUNT } from '@townlane/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatCappedInteger } from '@/lib';

import { Text } from './Text';

/** Renders nothing for 0. */
export function CountBadge({
  count,
  className = '',
}: {
  count: number;
  className?: string;
}): ReactNode {
  if (count === 0) return null;
  return (
    <View
      className={`min-h-5 min-w-5 items-center justify-center rounded-full bg-highlight px-1.5 ${className}`}
    >
      <Text variant="caption" weight="bold" color="card" maxFontSizeMultiplier={1.2}>
        {formatCappedInteger(count, MAX_BADGE_COUNT)}
      </Text>
    </View>
  );
}
