import type { ReactNode } from 'react';
import { View, type TextInputProps } from 'react-native';

import { MAX_CONTROL_FONT_SCALE, SHADOWS } from '@/theme';

import { Icon } from './Icon';
import { TextInput } from './TextInput';
import { Touchable } from './Touchable';

const MAX_QUERY_LENGTH = 100;

interface SearchBarProps extends TextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  placeholder: string;
  /** `filled` is for a card-coloured surface, such as a sheet. */
  variant?: 'card' | 'filled';
}

export function SearchBar({
  variant = 'card',
  className = '',
  ...inputProps
}: SearchBarProps): ReactNode {
  return (
    <View
      className={`min-h-11 flex-row items-center gap-2 rounded-full pl-4 pr-1 ${variant === 'card' ? 'bg-card' : 'bg-field'} ${className}`}
      style={variant === 'card' ? SHADOWS.card : undefined}
    >
      <Icon name="search" size={19} color="subtle" />
      <TextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        {...inputProps}
      />
      {inputProps.value ? (
        <Touchable
          aria-label="Clear search"
          onPress={() => inputProps.onChangeText('')}
          className="size-11 items-center justify-center"
        >
          <Icon name="close-circle" size={19} color="subtle" />
        </Touchable>
      ) : null}
    </View>
  );
}
