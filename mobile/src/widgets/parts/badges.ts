import { findCoinLogo } from '../../config/coins';
import {
  BLACK,
  blendColors,
  ensureContrast,
  getContrastRatio,
  isLightColor,
  WHITE,
} from '../../domain/colorContrast';
import type { Fill } from '../../domain/displayList';
import { getChangeColor, palette, radii, TINT_OPACITY } from '../../theme';
import { getLetterBadge } from '../../theme/letterBadge';
import type { DisplayChange } from '../displayPrice';
import { createBox, createStack, EMPTY_NODE, type LayoutNode } from '../layout/LayoutNode';
import { createRect, createSolidFill } from '../layout/shapeNodes';
import { createText } from '../layout/textNodes';
import { FONTS, type WidgetColors } from '../widgetTheme';

export const BADGE_HEIGHT = 19;
const BADGE_PADDING = 6;
/** A mid-tone has at least this contrast with both black and white. */
const MIN_MID_TONE_CONTRAST = 2;
const LETTER_SIZE_RATIO = 0.56;

type BadgeColorName = 'accent' | 'positive' | 'negative';

function isMidTone(color: string): boolean {
  return getContrastRatio(isLightColor(color) ? WHITE : BLACK, color) >= MIN_MID_TONE_CONTRAST;
}

/**
 * On a mid-tone, which includes photos and translucent cards, text with enough contrast has almost
 * no hue left. An opaque fill keeps a rise and a fall apart there.
 */
function getBadgePaint(
  colorName: BadgeColorName,
  colors: WidgetColors,
): { fill: Fill; textColor: string } {
  if (isMidTone(colors.surface)) {
    const fillColor = colors.isMuted ? palette.textSecondary : palette[colorName];
    return { fill: createSolidFill(fillColor), textColor: palette.textOnFill };
  }
  const color = colors[colorName];
  return {
    fill: createSolidFill(color, TINT_OPACITY),
    textColor: ensureContrast(color, blendColors(colors.surface, color, TINT_OPACITY)),
  };
}

export function createBadge(
  text: string,
  colorName: BadgeColorName,
  colors: WidgetColors,
): LayoutNode {
  const { fill, textColor } = getBadgePaint(colorName, colors);
  const label = createText(text, { ...FONTS.badge, color: textColor, align: 'center' });
  const size = { width: label.width + 2 * BADGE_PADDING, height: BADGE_HEIGHT };
  return createStack([createRect(size, fill, radii.badge), createBox(label, size, 'center')]);
}

export function getChangeTextColor(change: DisplayChange, colors: WidgetColors): string {
  return colors[getChangeColor(change.percent)];
}

/** Falls back to plain text, and then to nothing, when the badge exceeds `maxWidth`. */
export function createChangeBadge(
  change: DisplayChange | null,
  colors: WidgetColors,
  maxWidth: number,
): LayoutNode {
  if (!change) {
    return EMPTY_NODE;
  }
  const color = getChangeTextColor(change, colors);
  const label = createText(change.text, { ...FONTS.badge, color });
  if (label.width + 2 * BADGE_PADDING <= maxWidth) {
    return createBadge(change.text, getChangeColor(change.percent), colors);
  }
  return label.width <= maxWidth ? label : EMPTY_NODE;
}

export function createCoinLogo(coin: string, diameter: number): LayoutNode {
  const size = { width: diameter, height: diameter };
  const base64 = findCoinLogo(coin);
  if (base64) {
    return {
      ...size,
      draw: (x, y) => [
        {
          type: 'image',
          source: { kind: 'png', base64 },
          x,
          y,
          ...size,
          cornerRadius: 0,
          opacity: 1,
        },
      ],
    };
  }
  const { letter, color } = getLetterBadge(coin);
  const label = createText(letter, {
    fontSize: diameter * LETTER_SIZE_RATIO,
    fontWeight: 700,
    color: palette.textOnFill,
    align: 'center',
  });
  return createStack([createRect(size, createSolidFill(color)), createBox(label, size, 'center')]);
}
