import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_FONT_SCALE, TONES, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  maxFontScale?: number;
  className?: string;
  children?: ReactNode;
}

/** An inline explanation, warning or error. */
export function Notice({
  message,
  title,
  tone = 'primary',
  icon = 'information-circle',
  maxFontScale = MAX_FONT_SCALE,
  className = '',
  children,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      className={`flex-row gap-2.5 rounded-md p-3 ${className}`}
      style={{ backgroundColor: colors[background] }}
    >
      <Icon name={icon} color={foreground} />
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="detail" weight="semibold" maxFontSizeMultiplier={maxFontScale}>
            {title}
          </Text>
        ) : null}
        <Text
          variant="detail"
          color={title ? 'secondary' : 'main'}
          maxFontSizeMultiplier={maxFontScale}
        >
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}
