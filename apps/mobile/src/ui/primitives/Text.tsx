import { createContext, use, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  MAX_TITLE_FONT_SCALE,
  TEXT_VARIANTS,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/theme';

interface TextAppearance {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
}

const ParentTextContext = createContext<TextAppearance>({});

/** A nested Text inherits the variant, weight and colour that it does not set. */
export function Text(props: NativeTextProps & TextAppearance): ReactNode {
  const parent = use(ParentTextContext);
  const {
    variant = parent.variant ?? 'body',
    weight = parent.weight,
    color = parent.color ?? 'main',
    style,
    ...textProps
  } = props;
  const { colors } = useTheme();
  const { weight: variantWeight, ...metrics } = TEXT_VARIANTS[variant];
  const fontFamily = FONT_FAMILIES[weight ?? variantWeight];
  const isTitle = variant === 'display' || variant === 'title';

  return (
    <ParentTextContext value={{ variant, weight, color }}>
      <NativeText
        maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
        {...textProps}
        style={[{ ...metrics, fontFamily, color: colors[color] }, style]}
      />
    </ParentTextContext>
  );
}
