/** WCAG 2 level AA for normal text. */
const MIN_TEXT_CONTRAST = 4.5;
export const WHITE = '#FFFFFF';
export const BLACK = '#000000';

const CHANNEL_OFFSETS = [1, 3, 5];
const ADJUSTMENT_STEP_COUNT = 12;
/** The luminance at which black and white have the same contrast, 4.58:1. */
const MIDPOINT_LUMINANCE = Math.sqrt(1.05 * 0.05) - 0.05;

function parseChannel(color: string, offset: number): number {
  return parseInt(color.slice(offset, offset + 2), 16);
}

function linearizeChannel(color: string, offset: number): number {
  const value = parseChannel(color, offset) / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getLuminance(color: string): number {
  return (
    0.2126 * linearizeChannel(color, 1) +
    0.7152 * linearizeChannel(color, 3) +
    0.0722 * linearizeChannel(color, 5)
  );
}

/** Returns `overlay` drawn at `opacity` over `base`. All colours in this module are `#RRGGBB`. */
export function blendColors(base: string, overlay: string, opacity: number): string {
  const channels = CHANNEL_OFFSETS.map(offset => {
    const value =
      parseChannel(base, offset) * (1 - opacity) + parseChannel(overlay, offset) * opacity;
    return Math.round(value).toString(16).padStart(2, '0');
  });
  return `#${channels.join('').toUpperCase()}`;
}

export function getContrastRatio(first: string, second: string): number {
  const ratio = (getLuminance(first) + 0.05) / (getLuminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** True when black text has more contrast on `color` than white text. */
export function isLightColor(color: string): boolean {
  return getLuminance(color) > MIDPOINT_LUMINANCE;
}

/** Darkens or lightens `color` until it reaches `MIN_TEXT_CONTRAST` on `background`. */
export function ensureContrast(color: string, background: string): string {
  const limit = isLightColor(background) ? BLACK : WHITE;
  for (let step = 0; step < ADJUSTMENT_STEP_COUNT; step += 1) {
    const candidate = step === 0 ? color : blendColors(color, limit, step / ADJUSTMENT_STEP_COUNT);
    if (getContrastRatio(candidate, background) >= MIN_TEXT_CONTRAST) {
      return candidate;
    }
  }
  return limit;
}
