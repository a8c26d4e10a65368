import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TONES, useTheme, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';

/** A tinted circle that leads a row. */
export function IconCircle({ icon, tone = 'primary' }: { icon: IconName; tone?: Tone }): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];
  return (
    <View
      className="size-10 items-center justify-center rounded-full"
      style={{ backgroundColor: colors[background] }}
    >
      <Icon name={icon} size={19} color={foreground} />
    </View>
  );
}
