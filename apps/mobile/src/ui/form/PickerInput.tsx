import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/theme';

import { Icon, type IconName } from '../primitives/Icon';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { getInputClassName } from './FieldFrame';

interface PickerInputProps {
  label: string;
  valueLabel: string | undefined;
  placeholder: string;
  leading?: ReactNode;
  icon?: IconName;
  hasError?: boolean;
  onPress: () => void;
  /** Offers to clear a chosen value. */
  onClear?: () => void;
}

/** Looks like a text input, and opens a sheet or the platform's picker. */
export function PickerInput({
  label,
  valueLabel,
  placeholder,
  leading,
  icon = 'chevron-down',
  hasError = false,
  onPress,
  onClear,
}: PickerInputProps): ReactNode {
  const hasLargeText = useHasLargeText();
  const isClearable = onClear !== undefined && valueLabel !== undefined;
  return (
    <View className="justify-center">
      <Touchable
        aria-label={`${label}: ${valueLabel ?? placeholder}`}
        onPress={() => onPress()}
        className={getInputClassName(hasError)}
      >
        {leading}
        <Text
          color={valueLabel ? 'main' : 'subtle'}
          numberOfLines={hasLargeText ? undefined : 1}
          className="flex-1"
        >
          {valueLabel ?? placeholder}
        </Text>
        {isClearable ? <View className="w-6" /> : <Icon name={icon} size={18} color="subtle" />}
      </Touchable>
      {isClearable ? (
        <IconButton
          icon="close-circle"
          color="subtle"
          label={`Clear ${label}`}
          onPress={onClear}
          className="absolute right-1"
        />
      ) : null}
    </View>
  );
}
