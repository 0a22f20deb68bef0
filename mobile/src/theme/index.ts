export const palette = {
  background: '#050505',
  surface: '#14161B',
  surfaceRaised: '#191B22',
  border: '#2A2D33',
  accent: '#D6A832',
  positive: '#19C37D',
  negative: '#F05A5A',
  statusWarning: '#F3B34A',
  statusInfo: '#2A9CFF',
  textPrimary: '#F4F7F8',
  textSecondary: '#8F9EA3',
  textTertiary: '#7C8A90',
  textOnFill: '#050505',
} as const;
export type ColorToken = keyof typeof palette;

export const seriesColors = [palette.accent, '#9B7CFF', palette.statusInfo, '#FF6FAE'] as const;

/** Appends an alpha channel to a `#RRGGBB` colour. `opacity` is 0 to 1. */
export function applyOpacity(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

export const TINT_OPACITY = 0.14;

export const tints = {
  accent: applyOpacity(palette.accent, TINT_OPACITY),
  accentBorder: applyOpacity(palette.accent, 0.24),
  positive: applyOpacity(palette.positive, TINT_OPACITY),
  negative: applyOpacity(palette.negative, TINT_OPACITY),
  warning: applyOpacity(palette.statusWarning, TINT_OPACITY),
  neutral: applyOpacity(palette.textSecondary, TINT_OPACITY),
  scrim: applyOpacity('#000000', 0.7),
} as const;

export const textStyles = {
  displayLarge: { fontSize: 32, lineHeight: 40, fontWeight: '700' },
  titleLarge: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  titleHeader: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  titleMedium: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  bodyMedium: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  labelMedium: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  bodySmall: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  axisLabel: { fontSize: 11, lineHeight: 14, fontWeight: '400' },
} as const;
export type TextVariant = keyof typeof textStyles;

export const fontWeights = { regular: '400', medium: '500', bold: '700' } as const;
export type FontWeightToken = keyof typeof fontWeights;

/** Multiples of the 4 dp grid unit. */
export const space = { x1: 4, x2: 8, x3: 12, x4: 16, x6: 24, x8: 32, gutter: 16 } as const;

export const radii = { badge: 6, card: 8, sheet: 16, full: 999 } as const;

export const sizes = {
  row: 60,
  control: 48,
  coinLogo: 30,
  iconSmall: 16,
  icon: 20,
  tabIcon: 22,
  tabBar: 60,
  focusRing: 2,
  /** Forms and single-column lists stop growing at this width on tablets and TV. */
  maxContentWidth: 720,
} as const;

export function getChangeColor(change: number): 'positive' | 'negative' {
  return change < 0 ? 'negative' : 'positive';
}

/** From extreme fear to extreme greed. */
export const sentimentColors = [
  palette.negative,
  '#F28B4B',
  palette.statusWarning,
  '#8FCB4F',
  palette.positive,
] as const;
