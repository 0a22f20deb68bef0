import type { SizeDp } from '../../domain/displayList';
import { createExpiringNode } from '../freshness';
import { createBox, createSplitRow, type LayoutNode } from '../layout/LayoutNode';
import { createCard } from '../parts/card';
import { createHeading, createSettingsIcon, HEADER_GAP } from '../parts/header';
import { createInlinePrice } from '../parts/priceBlock';
import { createPriceLine } from '../parts/priceStrip';
import { buildSinglePairContent, createPairFooter, type PairContext } from '../parts/singlePair';
import type { WidgetContent, WidgetContext } from '../WidgetContext';
import { buildStandardContent } from './standard';

/** From this height, the settings icon and the time move to the corners that are their tap targets. */
const MIN_CORNER_LAYOUT_HEIGHT = 62;
const MAX_SINGLE_LINE_HEIGHT = 130;
const PRICE_WIDTH_RATIO = 0.62;
const PRICE_HEIGHT = 26;

function createCompactBody(context: PairContext, { width }: SizeDp): LayoutNode {
  const { price, heading } = context;
  const priceSize = { width: width * PRICE_WIDTH_RATIO, height: PRICE_HEIGHT };
  const priceBlock = createExpiringNode(context, price.freshness, colors =>
    createInlinePrice(price, colors, priceSize),
  );
  return createSplitRow(
    createHeading(context, heading, width - priceBlock.width - HEADER_GAP),
    priceBlock,
    width,
  );
}

/** One line. Resized to two or more launcher rows, it uses the standard layout. */
export function buildCompactContent(widgetContext: WidgetContext): WidgetContent {
  const { width, height } = widgetContext.size;
  if (height > MAX_SINGLE_LINE_HEIGHT) {
    return buildStandardContent(widgetContext);
  }
  return buildSinglePairContent(widgetContext, context => ({
    node:
      height < MIN_CORNER_LAYOUT_HEIGHT
        ? createPriceLine(context)
        : createCard(context, {
            header: createBox(createSettingsIcon(context), { width, height: 16 }, 'right'),
            footer: createPairFooter(context),
            createBody: size => createCompactBody(context, size),
          }),
  }));
}
