import type { SizeDp } from '../../domain/displayList';
import { getHistoryConversion } from '../displayPrice';
import { createExpiringNode } from '../freshness';
import { createColumn, EMPTY_NODE, selectFitting, type LayoutNode } from '../layout/LayoutNode';
import { createCard, hasCardHeight } from '../parts/card';
import { createHeader } from '../parts/header';
import {
  createInlinePrice,
  createStackedPrice,
  MIN_STACKED_PRICE_HEIGHT,
} from '../parts/priceBlock';
import { createPriceStrip } from '../parts/priceStrip';
import { buildDayRange, createRangeBar, type DayRange } from '../parts/rangeBar';
import { buildSinglePairContent, createPairFooter, type PairContext } from '../parts/singlePair';
import type { WidgetContent, WidgetContext } from '../WidgetContext';

const MIN_INLINE_PRICE_SIZE = { width: 190, height: 24 };
const MIN_RANGE_GAP = 4;
const MAX_RANGE_GAP = 24;

function createStandardBody(
  context: PairContext,
  range: DayRange | null,
  { width, height }: SizeDp,
): LayoutNode {
  const { price } = context;
  const isWide = width >= MIN_INLINE_PRICE_SIZE.width;
  const minPriceHeight = isWide ? MIN_INLINE_PRICE_SIZE.height : MIN_STACKED_PRICE_HEIGHT;
  return createExpiringNode(context, price.freshness, colors => {
    const rangeBar = range
      ? selectFitting([createRangeBar(range, colors, width)], {
          height: height - minPriceHeight - MIN_RANGE_GAP,
        })
      : EMPTY_NODE;
    const priceSize = { width, height: height - rangeBar.height - MIN_RANGE_GAP };
    const isStacked = !isWide && priceSize.height >= MIN_STACKED_PRICE_HEIGHT;
    const priceBlock = isStacked
      ? createStackedPrice(price, colors, priceSize)
      : createInlinePrice(price, colors, priceSize);
    const freeHeight = priceSize.height - priceBlock.height;
    return createColumn(
      [priceBlock, rangeBar],
      Math.min(MAX_RANGE_GAP, MIN_RANGE_GAP + freeHeight / 4),
    );
  });
}

/** Price, 24h change, and the price's position between the 24h low and high. */
export function buildStandardContent(widgetContext: WidgetContext): WidgetContent {
  return buildSinglePairContent(widgetContext, context => {
    const { price, heading, localization } = context;
    const range = buildDayRange(price, localization);
    const { currency } = getHistoryConversion(price);
    const note =
      range && currency !== price.currency
        ? localization.t('widget.rangeCurrency', { currency })
        : undefined;
    const node = hasCardHeight(context)
      ? createCard(context, {
          header: createHeader(context, heading),
          footer: createPairFooter(context, note),
          createBody: size => createStandardBody(context, range, size),
        })
      : createPriceStrip(context);
    return { node, spokenDetail: range?.spokenText };
  });
}
