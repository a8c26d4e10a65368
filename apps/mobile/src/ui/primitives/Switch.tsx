import type { ReactNode } from 'react';
import { Switch as NativeSwitch } from 'react-native';

import { useTheme } from '@/theme';

interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Switch({ label, value, onChange }: SwitchProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeSwitch
      // On a phone, Switch ignores aria-label.
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: colors.outline, true: colors.primary }}
      thumbColor={colors.white}
      ios_backgroundColor={colors.outline}
    />
  );
}
