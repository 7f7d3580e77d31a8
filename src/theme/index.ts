export const colors = {
  primary: '#2F59D6',
  primaryTint: '#E9EFFF',
  primaryOnNavy: '#8FA9F8',
  primaryPale: '#C7D6FE',

  navy: '#172033',
  navyRaised: '#232F47',
  navyBorder: '#2E3B57',
  navyMuted: '#3A4A70',

  page: '#F5F7FB',
  card: '#FFFFFF',
  field: '#EDF1F7',
  secondaryFill: '#E3E8F2',
  border: '#DCE3EF',
  borderStrong: '#C2CBDA',
  controlOutline: '#8894A8',
  transparent: 'transparent',

  text: '#172033',
  textMuted: '#626C7E',
  white: '#FFFFFF',
  black: '#000000',

  danger: '#C5352F',
  dangerTint: '#FCEAEA',
  dangerText: '#8A211D',
  warningTint: '#FBEFD9',
  warningText: '#8A560F',
  success: '#0B7A55',
  successTint: '#E7F8F1',
  successText: '#06412E',

  closeOvertakeMarker: '#C5352F',
  fallMarker: '#000000',
} as const;

export type ColorName = keyof typeof colors;

export const fonts = { regular: 'Inter_400Regular', medium: 'Inter_500Medium' } as const;

export const typeScale = {
  display: { fontSize: 34, lineHeight: 41 },
  title: { fontSize: 22, lineHeight: 28 },
  heading: { fontSize: 18, lineHeight: 23 },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 19 },
  caption: { fontSize: 12, lineHeight: 16 },
} as const;

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radii = { control: 8, card: 12, sheet: 16, hero: 24, pill: 999 } as const;

export const sizes = {
  border: 1,
  focusBorder: 1.5,
  touchTarget: 48,
  control: 52,
  listItem: 56,
  chip: 36,
  iconBadge: 36,
  iconSmall: 14,
  iconMedium: 16,
  icon: 20,
  iconLarge: 24,
  thumbnail: 56,
  progressBar: 6,
  tabBar: 60,
  switchWidth: 48,
  switchHeight: 28,
  illustration: 148,
  multilineField: 112,
} as const;

export const motion = {
  pressMs: 150,
  progressMs: 300,
  pulseMs: 800,
  scanMs: 2400,
  sheetSpring: { damping: 26, stiffness: 240, mass: 0.9, overshootClamping: true },
} as const;

/** The colours of pills, badges and notices by meaning. */
export const tones = {
  primary: { background: 'primaryTint', icon: 'primary', text: 'primary' },
  neutral: { background: 'field', icon: 'textMuted', text: 'textMuted' },
  success: { background: 'successTint', icon: 'success', text: 'successText' },
  warning: { background: 'warningTint', icon: 'warningText', text: 'warningText' },
  danger: { background: 'dangerTint', icon: 'danger', text: 'dangerText' },
  fall: { background: 'fallMarker', icon: 'white', text: 'white' },
} as const satisfies Record<string, Record<'background' | 'icon' | 'text', ColorName>>;

export type Tone = keyof typeof tones;

/** From this system font scale on, side-by-side layouts stack. */
export const LARGE_FONT_SCALE = 1.4;

export const DISABLED_OPACITY = 0.45;
