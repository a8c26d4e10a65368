import { countCodePoints } from '@townlane/contract';
import { use, useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View, type TextInputProps } from 'react-native';

import { formatInteger } from '@/lib';

import { Text } from '../primitives/Text';
import { IsInsideSheetContext, TextInput } from '../primitives/TextInput';
import { FieldFrame, getInputClassName } from './FieldFrame';
import { useField, type FieldProps } from './useField';

const COUNTER_THRESHOLD = 0.8;
const MULTILINE_STYLE = { minHeight: 128, maxHeight: 240 };
// A sheet has to fit above the keyboard.
const SHEET_MULTILINE_STYLE = { minHeight: 72, maxHeight: 112 };

interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, Omit<TextInputProps, 'value' | 'maxLength'> {
  /** Shows a counter near this length. Longer text is kept and fails validation. */
  characterLimit?: number;
  /** A unit after the text. */
  suffix?: string;
}

function formatCounter(text: string, characterLimit: number | undefined): string | undefined {
  const length = countCodePoints(text.trim());
  if (!characterLimit || length < characterLimit * COUNTER_THRESHOLD) return undefined;
  return `${formatInteger(length)} / ${formatInteger(characterLimit)}`;
}

export function TextField<Values extends FieldValues, Output>({
  form,
  name,
  label,
  hint,
  isOptional,
  characterLimit,
  suffix,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const { value, errorMessage, onChange } = useField<string | null, Values, Output>({ form, name });
  const [isFocused, setIsFocused] = useState(false);
  const multilineStyle = use(IsInsideSheetContext) ? SHEET_MULTILINE_STYLE : MULTILINE_STYLE;
  const text = value ?? '';

  return (
    <FieldFrame
      label={label}
      hint={hint}
      isOptional={isOptional}
      errorMessage={errorMessage}
      counter={formatCounter(text, characterLimit)}
    >
      <View className={getInputClassName(Boolean(errorMessage), isFocused)}>
        <TextInput
          aria-label={label}
          style={inputProps.multiline ? multilineStyle : undefined}
          {...inputProps}
          value={text}
          onChangeText={(nextText) => {
            onChange(nextText);
            inputProps.onChangeText?.(nextText);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
        />
        {suffix ? (
          <Text variant="label" color="subtle">
            {suffix}
          </Text>
        ) : null}
      </View>
    </FieldFrame>
  );
}
