import { formatHexColor, parseColorChannels } from '../colorContrast';

export const MAX_HUE = 360;
const SECTOR_DEGREES = 60;

/** `hue` is 0 to `MAX_HUE` degrees; `saturation` and `brightness` are 0 to 1. */
export type HsvColor = { hue: number; saturation: number; brightness: number };

export function convertHsvToHex({ hue, saturation, brightness }: HsvColor): string {
  // A channel is at its maximum within 60° of its primary's hue, and at its minimum beyond 120°.
  const channels = [0, 120, 240].map(primaryHue => {
    const difference = Math.abs(hue - primaryHue);
    const distance = Math.min(difference, MAX_HUE - difference);
    const attenuation = Math.min(1, Math.max(0, distance / SECTOR_DEGREES - 1));
    return 255 * brightness * (1 - saturation * attenuation);
  });
  return formatHexColor(channels);
}

export function getHueColor(hue: number): string {
  return convertHsvToHex({ hue, saturation: 1, brightness: 1 });
}

/** A grey has no hue, and gets 0. */
export function convertHexToHsv(color: string): HsvColor {
  const [red, green, blue] = parseColorChannels(color);
  const max = Math.max(red, green, blue);
  const chroma = max - Math.min(red, green, blue);
  const brightness = max / 255;
  if (chroma === 0) {
    return { hue: 0, saturation: 0, brightness };
  }
  let sector = 4 + (red - green) / chroma;
  if (max === red) {
    sector = 6 + (green - blue) / chroma;
  } else if (max === green) {
    sector = 2 + (blue - red) / chroma;
  }
  return { hue: (sector * SECTOR_DEGREES) % MAX_HUE, saturation: chroma / max, brightness };
}
