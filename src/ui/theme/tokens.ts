export const lightColors = {
  background: '#EDEBE7',
  surface: '#FCFBFA',
  surfaceInset: '#E1DED9',
  surfaceSubtle: '#F1EFEB',
  surfaceInverse: '#211F1C',
  surfaceInverseInset: '#3A3732',
  border: '#DEDBD5',
  borderStrong: '#857F76',
  scrim: '#1B1A1866',
  textPrimary: '#1B1A18',
  textSecondary: '#5E5A54',
  textInverse: '#FCFBFA',
  textInverseSecondary: '#BDB8AF',
  accent: '#C4491F',
  textOnAccent: '#FFFFFF',
  accentText: '#A83E13',
  accentSubtle: '#FAE8DF',
  accentMuted: '#E9A98C',
  accentOnInverse: '#F58F62',
  restOnInverse: '#8CC4F2',
  segmentSelected: '#FCFBFA',
  controlSelected: '#211F1C',
  textOnControlSelected: '#FCFBFA',
  readinessHigh: '#4BA583',
  readinessMedium: '#EDB935',
  readinessLow: '#B91F4B',
  readinessHighText: '#1A6A4B',
  readinessMediumText: '#755500',
  readinessLowText: '#A51A48',
  error: '#C0122C',
  errorSubtle: '#FDEBED',
  bodyBase: '#FCFBFA',
  bodyInactive: '#D6D2CB',
  bodyOutline: '#CFCAC2',
  bodyOnInverse: '#625D56',
  bodySkin: '#D6CFC5',
  imageBackground: '#E8E6E2',
  chartNeutral: '#8C867D',
  chartBand: '#E6E3DE',
};

export type ColorToken = keyof typeof lightColors;
export type Colors = Record<ColorToken, string>;

export const darkColors: Colors = {
  background: '#121110',
  surface: '#1F1D1B',
  surfaceInset: '#2C2A27',
  surfaceSubtle: '#2A2825',
  surfaceInverse: '#302D29',
  surfaceInverseInset: '#47433D',
  border: '#35322E',
  borderStrong: '#8A847B',
  scrim: '#000000A6',
  textPrimary: '#F5F3EF',
  textSecondary: '#B0ABA2',
  textInverse: '#F5F3EF',
  textInverseSecondary: '#C6C1B8',
  accent: '#EE7F4F',
  textOnAccent: '#1B0E08',
  accentText: '#F58F62',
  accentSubtle: '#3A2419',
  accentMuted: '#8F5237',
  accentOnInverse: '#F7A07A',
  restOnInverse: '#9DCDF5',
  segmentSelected: '#4D4943',
  controlSelected: '#F0EDE8',
  textOnControlSelected: '#1B1A18',
  readinessHigh: '#4FB48E',
  readinessMedium: '#F3CA4E',
  readinessLow: '#DE3F74',
  readinessHighText: '#6FD0AB',
  readinessMediumText: '#F3CA4E',
  readinessLowText: '#FF87AE',
  error: '#FF8793',
  errorSubtle: '#3F1A1F',
  bodyBase: '#2B2926',
  bodyInactive: '#45413C',
  bodyOutline: '#45413C',
  bodyOnInverse: '#6E6961',
  bodySkin: '#ABA49A',
  imageBackground: '#E8E6E2',
  chartNeutral: '#8A847B',
  chartBand: '#35322E',
};

/** `boxShadow` values. */
export const lightShadows = {
  card: '0 1px 2px rgba(27,26,24,0.05)',
  raised: '0 10px 24px rgba(27,26,24,0.16)',
  sheet: '0 -8px 28px rgba(27,26,24,0.14)',
};

export const darkShadows: typeof lightShadows = {
  card: 'none',
  raised: '0 10px 24px rgba(0,0,0,0.5)',
  sheet: '0 -8px 28px rgba(0,0,0,0.5)',
};

/** One family per weight: Android ignores `fontWeight` for fonts that are loaded at runtime. */
export const fontFamily = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  displayLarge: { fontFamily: fontFamily.bold, fontSize: 128, lineHeight: 132, letterSpacing: -5 },
  display: { fontFamily: fontFamily.bold, fontSize: 44, lineHeight: 48, letterSpacing: -1.5 },
  titleLarge: { fontFamily: fontFamily.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.9 },
  title: { fontFamily: fontFamily.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
  figure: { fontFamily: fontFamily.bold, fontSize: 20, lineHeight: 24, letterSpacing: -0.4 },
  headline: { fontFamily: fontFamily.semiBold, fontSize: 17, lineHeight: 22, letterSpacing: -0.3 },
  bodyStrong: {
    fontFamily: fontFamily.semiBold,
    fontSize: 15,
    lineHeight: 20,
    letterSpacing: -0.2,
  },
  body: { fontFamily: fontFamily.regular, fontSize: 15, lineHeight: 21, letterSpacing: -0.15 },
  captionStrong: {
    fontFamily: fontFamily.semiBold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: -0.1,
  },
  caption: { fontFamily: fontFamily.medium, fontSize: 13, lineHeight: 18, letterSpacing: -0.1 },
  label: { fontFamily: fontFamily.semiBold, fontSize: 11, lineHeight: 14, letterSpacing: 0.2 },
} as const;

export type TextVariant = keyof typeof typography;

export const MAX_FONT_SCALE = 1.3;

export const spacing = {
  none: 0,
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export type SpacingToken = keyof typeof spacing;

export const layout = {
  screenPadding: 20,
  cardPadding: 16,
  cardGap: 12,
  listGap: 8,
  /** A window below this width belongs to a small phone. */
  narrowWindowWidth: 360,
} as const;

export const radius = { xs: 4, sm: 12, md: 16, lg: 24, xl: 32, pill: 999 } as const;

export const size = {
  minTouchTarget: 44,
  iconButton: 44,
  buttonLarge: 56,
  buttonMedium: 52,
  buttonSmall: 44,
  chipHeight: 36,
  chipHitSlop: 4,
  segmentedControl: 44,
  searchField: 52,
  header: 56,
  tabBar: 54,
  settingsRow: 52,
  exerciseRow: 72,
  thumbnail: 56,
  setRow: 52,
  setField: 44,
  setCheckTarget: 44,
  restTimer: 56,
  workoutBar: 64,
  countdownRing: 326,
  countdownRingStroke: 20,
  icon: 20,
  tabIcon: 24,
  iconStroke: 2,
  tabIconStroke: 1.75,
} as const;

export const motion = {
  durationMs: { fast: 120, standard: 200, slow: 400, countUp: 800 },
  pressedScale: 0.96,
  pressedOpacity: 0.7,
} as const;
