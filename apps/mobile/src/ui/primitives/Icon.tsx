import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { useTheme, type ColorName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT_ASSETS = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'main' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
