import { applyOpacity, palette, seriesColors } from './index';

const [, VIOLET, , PINK] = seriesColors;

export const BACKGROUND_SWATCHES = [
  { name: 'charcoal', color: palette.surface },
  { name: 'navy', color: '#12294F' },
  { name: 'plum', color: '#35205C' },
  { name: 'forest', color: '#0E3B2C' },
  { name: 'wine', color: '#521828' },
  { name: 'ivory', color: '#FAFAF7' },
] as const;

export const BORDER_SWATCHES = [
  { name: 'gold', color: palette.accent },
  { name: 'green', color: palette.positive },
  { name: 'cyan', color: '#2DE2FF' },
  { name: 'violet', color: VIOLET },
  { name: 'pink', color: PINK },
  { name: 'white', color: '#FFFFFF' },
] as const;

export type Swatch = (typeof BACKGROUND_SWATCHES | typeof BORDER_SWATCHES)[number];

/** The wallpapers behind previews: a diagonal gradient, and a highlight from the top right corner. */
export const BACKDROP_GRADIENTS = {
  dark: {
    base: ['#503C94', '#2E2558', '#412B4A', '#B55F2E'],
    highlight: [0.8, 0.1, 0, 0].map(opacity => applyOpacity('#14607A', opacity)),
  },
  light: {
    base: ['#CDC3F7', '#E9E6F7', '#F6EAE6', '#FFCBA1'],
    highlight: [0.9, 0.1, 0, 0].map(opacity => applyOpacity('#A9E2F2', opacity)),
  },
};
export type BackdropTone = keyof typeof BACKDROP_GRADIENTS;
