import type { ReactNode } from 'react';

import { useDeviceServices } from '@/device';
import { MAX_CONTROL_FONT_SCALE } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** A `button` opens a sheet and shows a chevron; the others toggle. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
}: ChipProps): ReactNode {
  const { haptics } = useDeviceServices();
  const color = isSelected ? 'primary' : 'main';

  function handlePress(): void {
    haptics.playSelection();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={handlePress}
      containerClassName="max-w-full py-1"
      className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border px-3 ${isSelected ? 'border-primary bg-primaryTint' : 'border-divider bg-card'}`}
    >
      {icon ? <Icon name={icon} size={15} color={color} /> : null}
      <Text
        variant="detail"
        weight="medium"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        className="shrink"
      >
        {label}
      </Text>
      {role === 'button' ? <Icon name="chevron-down" size={14} color={color} /> : null}
    </Touchable>
  );
}
