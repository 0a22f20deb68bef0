import type { SizeDp } from '../../domain/displayList';
import { getHistoryConversion } from '../displayPrice';
import { createExpiringNode } from '../freshness';
import { createBox, createColumn, createRow, type LayoutNode } from '../layout/LayoutNode';
import { createBadge } from '../parts/badges';
import { createCard, hasCardHeight } from '../parts/card';
import { createStatusIcon } from '../parts/footer';
import { createHeader, createHeading, createSettingsIcon, HEADER_GAP } from '../parts/header';
import {
  createInlinePrice,
  createStackedPrice,
  MIN_STACKED_PRICE_HEIGHT,
} from '../parts/priceBlock';
import { createPriceChart } from '../parts/priceChart';
import { buildSinglePairContent, createPairFooter, type PairContext } from '../parts/singlePair';
import type { WidgetContent, WidgetContext } from '../WidgetContext';

const MAX_PRICE_HEIGHT = 40;
const MAX_PRICE_WIDTH = 190;
const CHART_GAP = 12;
/** A body that is wider than this multiple of its height has the chart beside the price. */
const MAX_STACKED_ASPECT_RATIO = 4;

function createChartBesidePrice(context: PairContext, { width, height }: SizeDp): LayoutNode {
  const { price } = context;
  const priceSize = { width: Math.min(MAX_PRICE_WIDTH, width / 2), height };
  const createPrice = height >= MIN_STACKED_PRICE_HEIGHT ? createStackedPrice : createInlinePrice;
  const priceBlock = createExpiringNode(context, price.freshness, colors =>
    createPrice(price, colors, priceSize),
  );
  const chart = createPriceChart(context, { width: width - priceBlock.width - CHART_GAP, height });
  return createRow([priceBlock, chart], CHART_GAP);
}

function createLargeBody(context: PairContext, size: SizeDp): LayoutNode {
  const { price } = context;
  const { width, height } = size;
  if (width / height > MAX_STACKED_ASPECT_RATIO) {
    return createChartBesidePrice(context, size);
  }
  const priceSize = { width, height: Math.min(MAX_PRICE_HEIGHT, height / 3) };
  const priceBlock = createExpiringNode(context, price.freshness, colors =>
    createInlinePrice(price, colors, priceSize),
  );
  const chart = createPriceChart(context, { width, height: height - priceSize.height });
  return createColumn([createBox(priceBlock, priceSize), chart], 0);
}

/** For landscape cells below the style's minimum height. */
function createLargeStrip(context: PairContext, timeframeBadge: LayoutNode): LayoutNode {
  const { size, heading, statusTimeline } = context;
  const leading = createRow(
    [createHeading(context, heading, size.width / 5), timeframeBadge],
    HEADER_GAP,
  );
  const statusIcon = createStatusIcon(context, statusTimeline);
  const trailing = createRow([statusIcon, createSettingsIcon(context)], 0);
  const width = size.width - leading.width - trailing.width - 2 * HEADER_GAP;
  return createRow(
    [leading, createChartBesidePrice(context, { width, height: size.height }), trailing],
    HEADER_GAP,
  );
}

/** Price and a candle or line chart. A tap selects the next timeframe. */
export function buildLargeContent(widgetContext: WidgetContext): WidgetContent {
  return buildSinglePairContent(widgetContext, context => {
    const { price, heading, colors } = context;
    const { t } = context.localization;
    const { timeframe } = context.config;
    const timeframeBadge = createBadge(t(`charts.timeframe.short.${timeframe}`), 'accent', colors);
    const { currency } = getHistoryConversion(price);
    const note = currency === price.currency ? undefined : t('widget.chartCurrency', { currency });
    return {
      node: hasCardHeight(context)
        ? createCard(context, {
            header: createHeader(context, heading, timeframeBadge),
            footer: createPairFooter(context, note),
            createBody: size => createLargeBody(context, size),
          })
        : createLargeStrip(context, timeframeBadge),
      spokenDetail: t('widget.spoken.chart', {
        timeframe: t(`charts.timeframe.long.${timeframe}`),
      }),
      bodyAction: {
        kind: 'runCommand',
        command: 'cycleTimeframe',
        label: t('widget.action.cycleTimeframe'),
      },
    };
  });
}
