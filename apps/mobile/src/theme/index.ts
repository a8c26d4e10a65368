export {
  COVER_GRADIENTS,
  LIGHT_COLORS,
  SCRIM_GRADIENT,
  SKYLINE_COLORS,
  STORY_RING_GRADIENT,
  TONES,
  type ColorName,
  type Tone,
} from './colors';
export { useHasLargeText } from './LargeTextProvider';
export { GUTTER, RADII, SHADOWS } from './layout';
export { LightThemeScope, ThemeProvider, useTheme, type Appearance } from './ThemeProvider';
export {
  FONT_ASSETS,
  FONT_FAMILIES,
  MAX_CONTROL_FONT_SCALE,
  MAX_FONT_SCALE,
  MAX_TITLE_FONT_SCALE,
  TEXT_VARIANTS,
  type FontWeight,
  type TextVariant,
} from './typography';
