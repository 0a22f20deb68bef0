import type { SizeDp } from '../../domain/displayList';
import type { DisplayChange } from '../displayPrice';
import { createExpiringNode } from '../freshness';
import {
  createColumn,
  createRow,
  EMPTY_NODE,
  selectFitting,
  type LayoutNode,
} from '../layout/LayoutNode';
import { roundLength } from '../layout/scaleCommand';
import { createSolidFill } from '../layout/shapeNodes';
import { createFittedText } from '../layout/textNodes';
import { getChangeTextColor } from '../parts/badges';
import { createCard, hasCardHeight } from '../parts/card';
import { createHeader } from '../parts/header';
import { createPriceStrip } from '../parts/priceStrip';
import { buildSinglePairContent, createPairFooter, type PairContext } from '../parts/singlePair';
import type { WidgetContent, WidgetContext } from '../WidgetContext';
import { FONTS, type WidgetColors } from '../widgetTheme';

const ARROW_SIZE = { width: 9, height: 8 };
const ARROW_GAP = 5;
const LINE_GAP = 3;
const MIN_PRICE_HEIGHT = 18;

function createArrow(isUp: boolean, color: string): LayoutNode {
  const { width, height } = ARROW_SIZE;
  return {
    width,
    height,
    draw(x, y) {
      const baseY = roundLength(isUp ? y + height : y);
      const tipY = roundLength(isUp ? y : y + height);
      const data = `M${roundLength(x)} ${baseY}L${roundLength(x + width / 2)} ${tipY}L${roundLength(x + width)} ${baseY}Z`;
      return [{ type: 'path', data, fill: createSolidFill(color) }];
    },
  };
}

function createChangeLine(change: DisplayChange, colors: WidgetColors, width: number): LayoutNode {
  const color = getChangeTextColor(change, colors);
  const text = createFittedText(
    change.text,
    { ...FONTS.heading, color },
    { width: width - ARROW_SIZE.width - ARROW_GAP },
  );
  return createRow([createArrow(change.percent >= 0, color), text], ARROW_GAP);
}

function createGlassBody(context: PairContext, { width, height }: SizeDp): LayoutNode {
  const { text, change, freshness } = context.price;
  return createExpiringNode(context, freshness, colors => {
    const changeLine = change
      ? selectFitting([createChangeLine(change, colors, width)], {
          height: height - MIN_PRICE_HEIGHT - LINE_GAP,
        })
      : EMPTY_NODE;
    const priceSize = { width, height: height - changeLine.height - LINE_GAP };
    const priceText = createFittedText(
      text,
      { ...FONTS.displayMedium, color: colors.primary },
      priceSize,
    );
    return createColumn([priceText, changeLine], LINE_GAP);
  });
}

/** Price and change only. The frame draws this style's highlight and rim. */
export function buildGlassContent(widgetContext: WidgetContext): WidgetContent {
  return buildSinglePairContent(widgetContext, context => ({
    node: hasCardHeight(context)
      ? createCard(context, {
          header: createHeader(context, context.heading),
          footer: createPairFooter(context),
          createBody: size => createGlassBody(context, size),
        })
      : createPriceStrip(context),
  }));
}
