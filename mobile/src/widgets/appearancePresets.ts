import type { WidgetAppearance, WidgetStyle } from '../domain/widgetConfig';
import { palette } from '../theme';

const DARK: WidgetAppearance = {
  bgColor: palette.surface,
  opacity: 100,
  photoFileName: null,
  borderColor: palette.accent,
  borderWidth: 0,
  cornerRadius: 20,
  neonGlow: false,
  showName: true,
  showUpdateTime: true,
};

export const APPEARANCE_PRESETS = {
  dark: DARK,
  light: { ...DARK, bgColor: '#FAFAF7' },
  gold: { ...DARK, bgColor: palette.background, borderWidth: 2, cornerRadius: 6 },
  neon: { ...DARK, bgColor: '#070A18', borderColor: '#2DE2FF', borderWidth: 2, neonGlow: true },
  clear: { ...DARK, opacity: 0 },
} satisfies Record<string, WidgetAppearance>;

/** Dense enough for light text on a light wallpaper. */
const GLASS: WidgetAppearance = {
  ...DARK,
  bgColor: '#1E1B4B',
  opacity: 65,
  borderColor: '#FFFFFF',
};

export function getDefaultAppearance(style: WidgetStyle): WidgetAppearance {
  return style === 'glass' ? GLASS : DARK;
}
