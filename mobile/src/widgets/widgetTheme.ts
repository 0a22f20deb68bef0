import { BLACK, blendColors, ensureContrast, isLightColor, WHITE } from '../domain/colorContrast';
import type { WidgetAppearance } from '../domain/widgetConfig';
import { palette } from '../theme';
import type { Font } from './layout/measureText';

export const FONTS = {
  display: { fontSize: 28, fontWeight: 700 },
  displayMedium: { fontSize: 28, fontWeight: 500 },
  value: { fontSize: 16, fontWeight: 700 },
  heading: { fontSize: 13, fontWeight: 700 },
  label: { fontSize: 12, fontWeight: 500 },
  badge: { fontSize: 11.5, fontWeight: 700 },
  caption: { fontSize: 11, fontWeight: 400 },
} satisfies Record<string, Font>;

export const PHOTO_SCRIM_OPACITY = 0.6;
/** Of the primary text colour: dividers, grid lines, tracks and skeletons. */
export const FAINT_OPACITY = 0.1;

const MIN_OPAQUE_PERCENT = 50;
/** A widget cannot read the wallpaper, so contrast is computed against one of these. */
const ASSUMED_WALLPAPERS = { dark: '#62626A', light: '#B4B4B4' };
const SECONDARY_TEXT_ON_LIGHT = '#5A676C';

export type WidgetColors = {
  /** The colour assumed behind the text. Every other colour has 4.5:1 contrast on it. */
  surface: string;
  primary: string;
  secondary: string;
  accent: string;
  positive: string;
  negative: string;
  /** True for stale values, whose colours are all `secondary`. */
  isMuted: boolean;
};

export function isMostlyTransparent({ opacity }: WidgetAppearance): boolean {
  return opacity < MIN_OPAQUE_PERCENT;
}

export function getSurfaceColor(appearance: WidgetAppearance): string {
  if (appearance.photoFileName !== null) {
    return blendColors(WHITE, BLACK, PHOTO_SCRIM_OPACITY);
  }
  const { bgColor, opacity } = appearance;
  const isLight = isLightColor(bgColor);
  const { dark, light } = ASSUMED_WALLPAPERS;
  const worstCase = blendColors(isLight ? dark : light, bgColor, opacity / 100);
  if (!isMostlyTransparent(appearance) && isLightColor(worstCase) === isLight) {
    return worstCase;
  }
  // No text colour suits both wallpapers, so the chosen colour selects one.
  return isLight ? light : dark;
}

export function getWidgetColors(appearance: WidgetAppearance): WidgetColors {
  const surface = getSurfaceColor(appearance);
  const isLight = isLightColor(surface);
  return {
    surface,
    primary: ensureContrast(isLight ? palette.textOnFill : palette.textPrimary, surface),
    secondary: ensureContrast(isLight ? SECONDARY_TEXT_ON_LIGHT : palette.textSecondary, surface),
    accent: ensureContrast(palette.accent, surface),
    positive: ensureContrast(palette.positive, surface),
    negative: ensureContrast(palette.negative, surface),
    isMuted: false,
  };
}

export function muteColors({ surface, secondary }: WidgetColors): WidgetColors {
  return {
    surface,
    secondary,
    primary: secondary,
    accent: secondary,
    positive: secondary,
    negative: secondary,
    isMuted: true,
  };
}
