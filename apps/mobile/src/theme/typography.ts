import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';

export const FONT_ASSETS = {
  DMSans_400Regular,
  DMSans_500Medium,
  DMSans_600SemiBold,
  DMSans_700Bold,
};

// Android selects a weight by font file, so no style sets fontWeight.
export const FONT_FAMILIES = {
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  semibold: 'DMSans_600SemiBold',
  bold: 'DMSans_700Bold',
} satisfies Record<string, keyof typeof FONT_ASSETS>;

export type FontWeight = keyof typeof FONT_FAMILIES;

export const MAX_FONT_SCALE = 2;
/** For titles, whose words would otherwise be wider than a small phone. */
export const MAX_TITLE_FONT_SCALE = 1.6;
/** For the labels of controls that share a row and cannot wrap. */
export const MAX_CONTROL_FONT_SCALE = 1.4;

export const TEXT_VARIANTS = {
  display: { fontSize: 28, lineHeight: 33, letterSpacing: -0.5, weight: 'bold' },
  title: { fontSize: 22, lineHeight: 27, letterSpacing: -0.3, weight: 'semibold' },
  heading: { fontSize: 18, lineHeight: 23, letterSpacing: -0.2, weight: 'semibold' },
  body: { fontSize: 16, lineHeight: 24, letterSpacing: 0, weight: 'regular' },
  label: { fontSize: 15, lineHeight: 22, letterSpacing: 0, weight: 'regular' },
  detail: { fontSize: 14, lineHeight: 20, letterSpacing: 0, weight: 'regular' },
  meta: { fontSize: 13, lineHeight: 18, letterSpacing: 0, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: 'regular' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
