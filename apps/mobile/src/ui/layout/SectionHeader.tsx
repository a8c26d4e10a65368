import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, useHasLargeText } from '@/theme';

import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';

interface SectionHeaderProps {
  title: string;
  /** `title` on Home, `heading` inside a detail screen. */
  variant?: 'title' | 'heading';
  actionLabel?: string;
  onAction?: () => void;
  className?: string;
}

export function SectionHeader({
  title,
  variant = 'heading',
  actionLabel = 'See all',
  onAction,
  className = '',
}: SectionHeaderProps): ReactNode {
  const hasLargeText = useHasLargeText();
  return (
    <View
      className={`min-h-11 flex-row flex-wrap content-center items-center gap-x-3 ${className}`}
    >
      <Text
        role="heading"
        variant={variant}
        numberOfLines={2}
        className={hasLargeText ? 'grow' : 'flex-1'}
      >
        {title}
      </Text>
      {onAction ? (
        <Touchable
          aria-label={`${actionLabel}: ${title}`}
          onPress={() => onAction()}
          className="min-h-11 min-w-11 items-end justify-center"
        >
          <Text
            variant="detail"
            weight="semibold"
            color="primary"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          >
            {actionLabel}
          </Text>
        </Touchable>
      ) : null}
    </View>
  );
}
