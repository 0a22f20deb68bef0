import type { SizeDp } from '../../domain/displayList';
import type { DisplayPrice } from '../displayPrice';
import { createColumn, createRow, getOccupiedWidth, type LayoutNode } from '../layout/LayoutNode';
import { measureText } from '../layout/measureText';
import { createFittedText } from '../layout/textNodes';
import { FONTS, type WidgetColors } from '../widgetTheme';
import { BADGE_HEIGHT, createChangeBadge } from './badges';

const ROW_GAP = 8;
const COLUMN_GAP = 4;
export const MIN_STACKED_PRICE_HEIGHT = 42;

/** The change follows the price when that leaves the price at least the `value` font size. */
export function createInlinePrice(
  price: DisplayPrice,
  colors: WidgetColors,
  { width, height }: SizeDp,
): LayoutNode {
  const badgeWidth =
    height >= BADGE_HEIGHT ? width - measureText(price.text, FONTS.value) - ROW_GAP : 0;
  const badge = createChangeBadge(price.change, colors, badgeWidth);
  const textSize = { width: width - getOccupiedWidth(badge, ROW_GAP), height };
  return createRow(
    [createFittedText(price.text, { ...FONTS.display, color: colors.primary }, textSize), badge],
    ROW_GAP,
  );
}

/** `height` must be at least `MIN_STACKED_PRICE_HEIGHT`. */
export function createStackedPrice(
  price: DisplayPrice,
  colors: WidgetColors,
  { width, height }: SizeDp,
): LayoutNode {
  const textSize = { width, height: height - BADGE_HEIGHT - COLUMN_GAP };
  const text = createFittedText(price.text, { ...FONTS.display, color: colors.primary }, textSize);
  return createColumn([text, createChangeBadge(price.change, colors, width)], COLUMN_GAP);
}
