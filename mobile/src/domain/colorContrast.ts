/** WCAG 2 level AA for normal text. */
const MIN_TEXT_CONTRAST = 4.5;
export const WHITE = '#FFFFFF';
export const BLACK = '#000000';

const CHANNEL_INDICES = [0, 1, 2] as const;
const ADJUSTMENT_STEP_COUNT = 12;
/** The luminance at which black and white have the same contrast, 4.58:1. */
const MIDPOINT_LUMINANCE = Math.sqrt(1.05 * 0.05) - 0.05;

/** Returns values from 0 to 255. All colours in this module are `#RRGGBB`. */
export function parseColorChannels(color: string): [red: number, green: number, blue: number] {
  const value = parseInt(color.slice(1), 16);
  return [Math.floor(value / 0x10000), Math.floor(value / 0x100) % 0x100, value % 0x100];
}

export function formatHexColor(channels: number[]): string {
  const digits = channels.map(channel => Math.round(channel).toString(16).padStart(2, '0'));
  return `#${digits.join('').toUpperCase()}`;
}

function linearizeChannel(channel: number): number {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

function getLuminance(color: string): number {
  const [red, green, blue] = parseColorChannels(color);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

/** Returns `overlay` drawn at `opacity` over `base`. */
export function blendColors(base: string, overlay: string, opacity: number): string {
  const baseChannels = parseColorChannels(base);
  const overlayChannels = parseColorChannels(overlay);
  return formatHexColor(
    CHANNEL_INDICES.map(
      index => baseChannels[index] * (1 - opacity) + overlayChannels[index] * opacity,
    ),
  );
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
