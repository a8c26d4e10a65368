import { SIGN_IN_CODE_LENGTH } from '@townlane/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, TextInput } from '@/ui';

// iOS sends no touches, and so no paste menu, to a view whose opacity is 0.01 or less.
const INVISIBLE_INPUT_STYLE = [StyleSheet.absoluteFill, { opacity: 0.02, color: 'transparent' }];

interface CodeInputProps {
  value: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** Six boxes over one input, so that paste and one-time-code autofill work. */
export function CodeInput({ value, hasError, onChange }: CodeInputProps): ReactNode {
  function getBorderClassName(index: number): string {
    if (hasError) return 'border-error';
    return index === value.length ? 'border-primary' : 'border-field';
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            className={`h-16 flex-1 items-center justify-center rounded-md border-[1.5px] bg-field ${getBorderClassName(index)}`}
          >
            <Text variant="display" maxFontSizeMultiplier={1.3}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Sign-in code"
        value={value}
        // No maxLength: it would cut a pasted "123 456" before the space is removed.
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={INVISIBLE_INPUT_STYLE}
      />
    </View>
  );
}
