import type { TextStyle } from 'react-native';

export const LIGHT_COLORS = {
  /** Background of solid buttons and selected choices. Its text is `onFill`. */
  brandFill: '#5f09fe',
  /** Background of conflict markers. Its text is `onFill`. */
  errorFill: '#b91c1c',
  /** Text and icons on a fill, the gradient or a photo. */
  onFill: '#ffffff',
  /** Backing for white text and icons over a photo. */
  scrim: 'rgba(15, 15, 20, 0.62)',
  page: '#fafafb',
  surface: '#ffffff',
  sunken: '#f5f5f7',
  text: '#0f0f14',
  textSecondary: '#4a4a55',
  textTertiary: '#6b6b76',
  divider: '#e7e7ec',
  inputBorder: '#8a8a96',
  brand: '#5f09fe',
  brandTint: '#f3edff',
  success: '#15803d',
  successTint: '#ecfdf3',
  warning: '#92400e',
  warningTint: '#fff7ed',
  error: '#b91c1c',
  errorTint: '#fef2f2',
  info: '#1d4ed8',
  infoTint: '#eef4ff',
  neutral: '#4a4a55',
  neutralTint: '#f5f5f7',
};

export type ThemeColors = typeof LIGHT_COLORS;
export type ColorName = keyof ThemeColors;

export const DARK_COLORS: ThemeColors = {
  ...LIGHT_COLORS,
  page: '#0f1115',
  surface: '#1a1d24',
  sunken: '#15171d',
  text: '#f1f3f7',
  textSecondary: '#a0a8b8',
  textTertiary: '#8f97a6',
  divider: '#2a2e38',
  inputBorder: '#6b7280',
  brand: '#b794ff',
  brandTint: '#1c0547',
  success: '#34d399',
  successTint: '#052e16',
  warning: '#fbbf24',
  warningTint: '#292108',
  error: '#f87171',
  errorTint: '#2d0d0d',
  info: '#60a5fa',
  infoTint: '#0d1f3c',
  neutral: '#a0a8b8',
  neutralTint: '#15171d',
};

/** Each tone is a text color, `colors[tone]`, with a background, `colors[tone + 'Tint']`. */
export const TONES = ['brand', 'success', 'warning', 'error', 'info', 'neutral'] as const;
export type Tone = (typeof TONES)[number];

/** Props for `LinearGradient`. White text has too little contrast in its last corner. */
export const BRAND_GRADIENT = {
  colors: ['#3a0699', '#5f09fe', '#ee8b60'],
  locations: [0, 0.55, 1],
  start: { x: 0, y: 0 },
  end: { x: 1, y: 1 },
} as const;

export const SPACING = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
  huge: 48,
} as const;
export const SCREEN_MARGIN = SPACING.lg;
export const RADII = { control: 12, card: 20, sheet: 24, pill: 999 } as const;
export const MIN_TOUCH_TARGET = 44;
export const CONTROL_HEIGHT = 52;
export const CARD_SHADOW = '0 1px 3px rgba(15, 15, 20, 0.06)';

/** One family per weight, because Android does not select a custom font by `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'PlusJakartaSans_400Regular',
  medium: 'PlusJakartaSans_500Medium',
  semibold: 'PlusJakartaSans_600SemiBold',
  bold: 'PlusJakartaSans_700Bold',
  extrabold: 'PlusJakartaSans_800ExtraBold',
} as const;
export type FontWeightName = keyof typeof FONT_FAMILIES;

export const TEXT_VARIANTS = {
  display: {
    fontFamily: FONT_FAMILIES.extrabold,
    fontSize: 34,
    lineHeight: 44,
    letterSpacing: -0.8,
  },
  title: { fontFamily: FONT_FAMILIES.extrabold, fontSize: 24, lineHeight: 31, letterSpacing: -0.4 },
  figure: {
    fontFamily: FONT_FAMILIES.extrabold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.3,
  },
  subtitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  lead: { fontFamily: FONT_FAMILIES.semibold, fontSize: 18, lineHeight: 24 },
  navigation: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 22 },
  heading: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 21 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: FONT_FAMILIES.semibold, fontSize: 11, lineHeight: 15 },
  overline: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof TEXT_VARIANTS;
