import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, useHasLargeText, useTheme, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'border border-outline', color: 'main' },
  tinted: { className: 'bg-primaryTint', color: 'primary' },
  destructive: { className: 'bg-error', color: 'card' },
  inverse: { className: 'bg-main', color: 'card' },
  text: { className: '', color: 'primary' },
  destructiveText: { className: '', color: 'error' },
} satisfies Record<string, { className: string; color: ColorName }>;

const SIZES = {
  regular: { className: 'min-h-[52px] rounded-md px-4', textVariant: 'body' },
  small: { className: 'min-h-11 rounded-full px-4', textVariant: 'label' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Places the button in its parent. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  className,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { color, className: variantClassName } = VARIANTS[variant];
  const { textVariant, className: sizeClassName } = SIZES[size];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      containerClassName={className}
      className={`flex-row items-center justify-center gap-2 py-1.5 ${sizeClassName} ${variantClassName} ${isDisabled ? 'opacity-40' : ''}`}
    >
      {isLoading ? <ActivityIndicator color={colors[color]} aria-hidden /> : null}
      {icon && !isLoading && !hasLargeText ? <Icon name={icon} size={18} color={color} /> : null}
      <Text
        variant={textVariant}
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
