import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, TONES, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export function Badge({ label, tone = 'neutral', icon, className = '' }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  const shapeClassName =
    tone === 'overlay' ? 'rounded-full px-2.5 py-1' : 'rounded-xs px-2 py-[3px]';
  return (
    <View className={`shrink flex-row ${className}`}>
      <View
        className={`shrink flex-row items-center gap-1 ${shapeClassName}`}
        style={{ backgroundColor: colors[background] }}
      >
        {icon ? <Icon name={icon} size={12} color={foreground} /> : null}
        <Text
          variant="caption"
          weight="semibold"
          color={foreground}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="shrink"
        >
          {label}
        </Text>
      </View>
    </View>
  );
}
