import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SHADOWS, type ColorName } from '@/theme';

import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { className: 'size-11', color: 'main', iconSize: 24 },
  card: { className: 'size-11 bg-card', color: 'main', iconSize: 21 },
  /** Over a photo. */
  overlay: { className: 'size-9 bg-scrim', color: 'white', iconSize: 20 },
  /** Over a dark surface. */
  translucent: { className: 'size-9 bg-translucentWhite', color: 'white', iconSize: 20 },
} satisfies Record<string, { className: string; color: ColorName; iconSize: number }>;

export type IconButtonVariant = keyof typeof VARIANTS;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  color?: ColorName;
  badgeCount?: number;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  badgeCount = 0,
  className,
}: IconButtonProps): ReactNode {
  const appearance = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      containerClassName={className}
      className="size-11 items-center justify-center"
    >
      <View
        className={`items-center justify-center rounded-full ${appearance.className}`}
        style={variant === 'card' ? SHADOWS.card : undefined}
      >
        <Icon name={icon} size={appearance.iconSize} color={color ?? appearance.color} />
      </View>
      <CountBadge count={badgeCount} className="absolute -right-0.5 -top-0.5" />
    </Touchable>
  );
}
