import type { Localization } from '../../i18n/localization';
import { getHistoryConversion, type DisplayPrice } from '../displayPrice';
import {
  createBox,
  createColumn,
  createSplitRow,
  createStack,
  EMPTY_NODE,
  type LayoutNode,
} from '../layout/LayoutNode';
import { createRect, createSolidFill } from '../layout/shapeNodes';
import { createText, fitFontSize } from '../layout/textNodes';
import { FAINT_OPACITY, FONTS, type WidgetColors } from '../widgetTheme';

const TRACK_HEIGHT = 4;
const MARKER_SIZE = 8;
const LABEL_GAP = 8;
const MIN_LABEL_FONT_SIZE = 9;

/** `position` is 0 at the 24h low and 1 at the high. */
export type DayRange = { lowText: string; highText: string; spokenText: string; position: number };

export function buildDayRange(
  price: DisplayPrice,
  { t, formatter }: Localization,
): DayRange | null {
  const { low24h, high24h, lastPrice, priceDecimals } = price.ticker;
  if (low24h === null || high24h === null) {
    return null;
  }
  const { factor } = getHistoryConversion(price);
  const formatBound = (value: number): string =>
    factor === 1
      ? formatter.formatExact(value, priceDecimals)
      : formatter.formatSignificant(value * factor);
  const low = formatBound(low24h);
  const high = formatBound(high24h);
  const position = high24h > low24h ? (lastPrice - low24h) / (high24h - low24h) : 0.5;
  return {
    lowText: t('widget.low', { price: low }),
    highText: t('widget.high', { price: high }),
    spokenText: t('widget.spoken.range', { low, high }),
    position: Math.min(1, Math.max(0, position)),
  };
}

/** Labels that are too long for one line take the bar's line too. */
export function createRangeBar(
  { lowText, highText, position }: DayRange,
  colors: WidgetColors,
  width: number,
): LayoutNode {
  const style = { ...FONTS.caption, color: colors.secondary };
  const fontSize = fitFontSize(lowText + highText, style, { width: width - LABEL_GAP });
  if (fontSize < MIN_LABEL_FONT_SIZE) {
    const lines = createColumn([createText(highText, style), createText(lowText, style)], 1);
    return lines.width <= width ? lines : EMPTY_NODE;
  }
  const track = createRect(
    { width, height: TRACK_HEIGHT },
    createSolidFill(colors.secondary, 2 * FAINT_OPACITY),
  );
  const marker = createRect(
    { width: MARKER_SIZE, height: MARKER_SIZE },
    createSolidFill(colors.accent),
  );
  const markerRight = MARKER_SIZE + position * (width - MARKER_SIZE);
  const labels = createSplitRow(
    createText(lowText, { ...style, fontSize }),
    createText(highText, { ...style, fontSize, align: 'right' }),
    width,
  );
  return createColumn(
    [createStack([track, createBox(marker, { width: markerRight }, 'right')]), labels],
    3,
  );
}
