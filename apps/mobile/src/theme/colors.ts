// For content over photos, illustrations and the hero, which look the same in both schemes.
const FIXED_COLORS = {
  white: '#FFFFFF',
  black: '#000000',
  brand: '#FF8A5C',
  star: '#F2A41B',
  userPosition: '#1F7AE0',
  scrim: '#12191CA6',
  translucentWhite: '#FFFFFF29',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  page: '#F2F4F5',
  card: '#FFFFFF',
  field: '#E8ECED',
  /** The selected segment on a `field` track. */
  thumb: '#FFFFFF',
  divider: '#E1E6E8',
  outline: '#C3CCD0',
  main: '#12191C',
  secondary: '#46535A',
  subtle: '#5F6B70',
  primary: '#0B6B61',
  primaryTint: '#DDF1EC',
  onPrimary: '#FFFFFF',
  highlight: '#B8381A',
  highlightTint: '#FFE8DF',
  success: '#17733A',
  successTint: '#DFF4E5',
  warning: '#8A5200',
  warningTint: '#FFF0CF',
  error: '#BE2230',
  errorTint: '#FDE5E7',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const COLOR_NAMES = Object.keys(LIGHT_COLORS) as ColorName[];

export const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  page: '#0B1012',
  card: '#161D20',
  field: '#212A2E',
  thumb: '#435158',
  divider: '#273136',
  outline: '#435158',
  main: '#F3F6F7',
  secondary: '#B6C2C7',
  subtle: '#93A1A7',
  primary: '#4FD1BC',
  primaryTint: '#113833',
  onPrimary: '#04231F',
  highlight: '#FF9470',
  highlightTint: '#3E1D12',
  success: '#6BD68F',
  successTint: '#11301C',
  warning: '#F5BE55',
  warningTint: '#372807',
  error: '#FF8A93',
  errorTint: '#401419',
};

/** Foreground and background pairs for badges, notices and avatars. */
export const TONES = {
  neutral: { foreground: 'secondary', background: 'field' },
  primary: { foreground: 'primary', background: 'primaryTint' },
  highlight: { foreground: 'highlight', background: 'highlightTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
  overlay: { foreground: 'white', background: 'scrim' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const COVER_GRADIENTS = [
  ['#D3F3EB', '#6CC5B9'],
  ['#DDE8FF', '#93AAE8'],
  ['#FFF0C2', '#F5C761'],
  ['#DFF4D7', '#8CCB9B'],
  ['#FFE0C2', '#F6A274'],
  ['#FFDFE6', '#F2A0B8'],
] as const;

export const STORY_RING_GRADIENT = ['#F2A41B', '#E8552B'] as const;

/** Keeps white text readable over the top of a photo. */
export const SCRIM_GRADIENT = [
  '#000000A6',
  '#0000008C',
  '#00000052',
  '#0000001F',
  '#00000008',
  '#00000000',
] as const;

export const SKYLINE_COLORS = {
  skyTop: '#06292F',
  skyBottom: '#12766A',
  sunset: '#F2A05F',
  farBuilding: '#1B5B59',
  nearBuilding: '#072A30',
  litWindow: '#F7CE7C',
};
