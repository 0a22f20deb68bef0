import type { SizeDp } from '../../domain/displayList';
import { createExpiringNode } from '../freshness';
import { createBox, createRow, createSplitRow, type LayoutNode } from '../layout/LayoutNode';
import { createCoinLogo } from '../parts/badges';
import { createCard } from '../parts/card';
import { createHeadingText, createSettingsIcon } from '../parts/header';
import { createInlinePrice } from '../parts/priceBlock';
import { createPriceLine } from '../parts/priceStrip';
import { buildSinglePairContent, createPairFooter, type PairContext } from '../parts/singlePair';
import type { WidgetContent, WidgetContext } from '../WidgetContext';

/** From this height, the settings icon and the time move to the corners that are their tap targets. */
const MIN_CORNER_LAYOUT_HEIGHT = 62;
const PRICE_WIDTH_RATIO = 0.62;
const LINE_HEIGHT = 28;
const MAX_LOGO_WIDTH_RATIO = 0.1;
const LOGO_GAP = 8;

function createCompactBody(context: PairContext, { width }: SizeDp): LayoutNode {
  const { price, heading } = context;
  const priceSize = { width: width * PRICE_WIDTH_RATIO, height: LINE_HEIGHT };
  const priceBlock = createExpiringNode(context, price.freshness, colors =>
    createInlinePrice(price, colors, priceSize),
  );
  const logo = createCoinLogo(
    price.ticker.base,
    Math.min(LINE_HEIGHT, width * MAX_LOGO_WIDTH_RATIO),
  );
  const textWidth = width - logo.width - priceBlock.width - 2 * LOGO_GAP;
  const leading = createRow([logo, createHeadingText(context, heading, textWidth)], LOGO_GAP);
  return createSplitRow(leading, priceBlock, width);
}

/** Logo, pair, price and change on one line. */
export function buildCompactContent(widgetContext: WidgetContext): WidgetContent {
  const { width, height } = widgetContext.size;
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
