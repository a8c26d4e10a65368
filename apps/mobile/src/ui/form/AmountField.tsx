import type { ParsedAmount } from '@townlane/contract';
import { useEffect, useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { Text } from '../primitives/Text';
import { TextInput } from '../primitives/TextInput';
import { FieldFrame, getInputClassName } from './FieldFrame';
import { useField, type FieldProps } from './useField';

interface AmountFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  inputMode: 'numeric' | 'decimal';
  placeholder?: string;
  suffix?: string;
  parseText: (text: string) => ParsedAmount;
  formatText: (amount: number) => string;
  /** Shows how the text was read, in place of the hint. */
  formatPreview?: (amount: number) => string;
}

function getFieldValue(result: ParsedAmount): number | null {
  return result.isValid ? result.amount : NaN;
}

/** A typed number. Its value is null when blank, and NaN, which fails validation, when unreadable. */
export function AmountField<Values extends FieldValues, Output>({
  inputMode,
  placeholder,
  suffix,
  parseText,
  formatText,
  formatPreview,
  ...props
}: AmountFieldProps<Values, Output>): ReactNode {
  const { value, errorMessage, onChange } = useField<number | null, Values, Output>(props);
  const [typedText, setTypedText] = useState('');
  const [isFocused, setIsFocused] = useState(false);

  const result = parseText(typedText);
  const hasAmount = value !== null && Number.isFinite(value);
  const valueText = hasAmount ? formatText(value) : '';
  // A value that was set by the form, as on a reset, replaces the typed text.
  const text = Object.is(getFieldValue(result), value) ? typedText : valueText;

  // Unreadable text is gone after a remount, and may become readable in another currency.
  useEffect(() => {
    if (Number.isNaN(value) && result.isValid) onChange(result.amount);
  });

  function handleChangeText(newText: string): void {
    setTypedText(newText);
    onChange(getFieldValue(parseText(newText)));
  }

  return (
    <FieldFrame
      {...props}
      hint={hasAmount && formatPreview ? formatPreview(value) : props.hint}
      errorMessage={errorMessage && !result.isValid ? result.message : errorMessage}
    >
      <View className={getInputClassName(Boolean(errorMessage), isFocused)}>
        <TextInput
          aria-label={props.label}
          inputMode={inputMode}
          placeholder={placeholder}
          value={text}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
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
