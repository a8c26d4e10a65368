import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, use, type ReactNode } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  type TextInputProps,
  type TextStyle,
} from 'react-native';

import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_VARIANTS, useTheme } from '@/theme';

export const IsInsideSheetContext = createContext(false);

// No lineHeight: on a TextInput it clips descenders.
const BASE_STYLE: TextStyle = {
  flex: 1,
  minWidth: 0,
  paddingVertical: 12,
  paddingHorizontal: 0,
  fontSize: TEXT_VARIANTS.body.fontSize,
  fontFamily: FONT_FAMILIES.regular,
};

/** A themed input without a surface. Place it in a row. */
export function TextInput({ style, ...inputProps }: TextInputProps): ReactNode {
  const { colors, isDark } = useTheme();
  const Input = use(IsInsideSheetContext) ? BottomSheetTextInput : NativeTextInput;
  return (
    <Input
      placeholderTextColor={colors.subtle}
      cursorColor={colors.primary}
      // On iOS this is the caret's colour. On Android it would be an opaque highlight.
      selectionColor={Platform.OS === 'ios' ? colors.primary : undefined}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      textAlignVertical={inputProps.multiline ? 'top' : 'center'}
      {...inputProps}
      style={[BASE_STYLE, { color: colors.main }, style]}
    />
  );
}
