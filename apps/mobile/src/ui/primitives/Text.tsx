import { createContext, use, type ComponentPropsWithRef, type ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import {
  FONT_FAMILIES,
  MAX_FONT_SCALE,
  MAX_TITLE_FONT_SCALE,
  TEXT_VARIANTS,
  useHasLargeText,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/theme';

interface TextAppearance {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorName;
  adjustsFontSizeToFit?: boolean;
}

const ParentTextContext = createContext<TextAppearance>({});

/** A line of large text holds about half as many words. Text that must not wrap keeps one line. */
function getLargeTextLineCount(lineCount: number | undefined): number | undefined {
  return lineCount === undefined || lineCount === 1 ? lineCount : 2 * lineCount;
}

/** A nested Text inherits the parts of its appearance that it does not set. */
export function Text(props: ComponentPropsWithRef<typeof NativeText> & TextAppearance): ReactNode {
  const parent = use(ParentTextContext);
  const {
    variant = parent.variant ?? 'body',
    weight = parent.weight,
    color = parent.color ?? 'main',
    adjustsFontSizeToFit = parent.adjustsFontSizeToFit,
    numberOfLines,
    style,
    ...textProps
  } = props;
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { weight: variantWeight, ...metrics } = TEXT_VARIANTS[variant];
  // iOS shrinks text to 4 pt when its frame is rounded to just under a fixed line height.
  const lineHeight = adjustsFontSizeToFit ? undefined : metrics.lineHeight;
  const fontFamily = FONT_FAMILIES[weight ?? variantWeight];
  const isTitle = variant === 'display' || variant === 'title';

  return (
    <ParentTextContext value={{ variant, weight, color, adjustsFontSizeToFit }}>
      <NativeText
        maxFontSizeMultiplier={isTitle ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
        adjustsFontSizeToFit={adjustsFontSizeToFit}
        numberOfLines={hasLargeText ? getLargeTextLineCount(numberOfLines) : numberOfLines}
        {...textProps}
        style={[{ ...metrics, lineHeight, fontFamily, color: colors[color] }, style]}
      />
    </ParentTextContext>
  );
}
