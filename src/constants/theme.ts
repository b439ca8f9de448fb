export type ColorScheme = 'light' | 'dark';

const dark = {
  background: '#070709',
  sheet: '#0F0F12',
  surface: '#151517',
  surfaceRaised: '#27272A',
  border: 'rgba(255, 255, 255, 0.1)',
  scrim: 'rgba(0, 0, 0, 0.66)',
  text: '#FFFFFF',
  textSecondary: '#C8C8D8',
  textMuted: '#9A9AAB',
  textInverse: '#070709',
  success: '#22C55E',
  warning: '#FBBF24',
  danger: '#F87171',
  info: '#7DB4FB',
  /** The fill of a control that sits directly on the canvas. */
  control: '#27272A',
};

export type Palette = typeof dark;

const light: Palette = {
  background: '#F2F2F7',
  sheet: '#F2F2F7',
  surface: '#FFFFFF',
  surfaceRaised: '#E9E9EF',
  border: 'rgba(0, 0, 0, 0.09)',
  scrim: 'rgba(0, 0, 0, 0.4)',
  text: '#0A0A0F',
  textSecondary: '#3C3C4A',
  textMuted: '#62626F',
  textInverse: '#FFFFFF',
  success: '#137236',
  warning: '#8F5200',
  danger: '#BB2424',
  info: '#1D5BCB',
  control: '#FFFFFF',
};

export const palettes: Record<ColorScheme, Palette> = { dark, light };

export type Tone = keyof Pick<
  Palette,
  'text' | 'textSecondary' | 'textMuted' | 'textInverse' | 'success' | 'warning' | 'danger' | 'info'
>;

/** A chip's fill: its `#RRGGBB` text color at 13% opacity. */
export const getTint = (color: string) => `${color}21`;

/** The weight of each bundled face, for the system font that replaces it in Chinese. */
export const fontWeights = {
  PlusJakartaSans_500Medium: '500',
  PlusJakartaSans_600SemiBold: '600',
  PlusJakartaSans_700Bold: '700',
  PlusJakartaSans_800ExtraBold: '800',
  Inter_600SemiBold: '600',
  Inter_800ExtraBold: '800',
  DMMono_400Regular: '400',
  DMMono_500Medium: '500',
} as const;

export type FontFamily = keyof typeof fontWeights;

const defineType = (fontFamily: FontFamily, fontSize: number, lineHeight: number, letterSpacing = 0) => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing,
});

const tabular = { fontVariant: ['tabular-nums' as const] };

export const typography = {
  screenTitle: defineType('PlusJakartaSans_800ExtraBold', 32, 40, -0.8),
  stateTitle: defineType('PlusJakartaSans_800ExtraBold', 24, 30, -0.5),
  sheetTitle: defineType('PlusJakartaSans_800ExtraBold', 20, 26, -0.3),
  navigationTitle: defineType('PlusJakartaSans_700Bold', 17, 22),
  button: defineType('PlusJakartaSans_700Bold', 16, 22),
  rowTitle: defineType('PlusJakartaSans_600SemiBold', 15, 20),
  body: defineType('PlusJakartaSans_500Medium', 15, 21),
  input: defineType('PlusJakartaSans_600SemiBold', 16, 22),
  label: defineType('PlusJakartaSans_600SemiBold', 13, 18),
  subtitle: defineType('PlusJakartaSans_500Medium', 13, 18),
  sectionLabel: {
    ...defineType('PlusJakartaSans_600SemiBold', 12, 16, 0.8),
    textTransform: 'uppercase' as const,
  },
  chip: defineType('PlusJakartaSans_700Bold', 12, 16),
  caption: defineType('PlusJakartaSans_600SemiBold', 11, 13),
  largeFigure: { ...defineType('Inter_800ExtraBold', 28, 34, -0.6), ...tabular },
  mediumFigure: { ...defineType('Inter_800ExtraBold', 22, 26, -0.4), ...tabular },
  figure: { ...defineType('Inter_600SemiBold', 15, 20), ...tabular },
  lineItem: defineType('DMMono_400Regular', 13, 20),
  lineItemStrong: defineType('DMMono_500Medium', 13, 20),
};

export type TextVariant = keyof typeof typography;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 };

export const radius = { card: 18, button: 16, input: 14, tile: 12, sheet: 24, pill: 999 };

export const sizes = { touchTarget: 44, tile: 40, input: 48, button: 52, row: 64 };

export const motion = {
  pressScale: 0.97,
  pressSpring: { damping: 18, stiffness: 320, mass: 0.6 },
  entranceMs: 260,
  ringMs: 650,
};

export const floatingShadow = '0 8px 24px rgba(0, 0, 0, 0.28)';
