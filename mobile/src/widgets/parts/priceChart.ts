import type { Candle } from '@goldwick/market-data';
import { findCandleRange, findValueRange } from '../../domain/chart/priceRange';
import { createPriceScale } from '../../domain/chart/priceScale';
import {
  buildCandlePaths,
  buildLineAndAreaPaths,
  createBandScale,
  createPointScale,
} from '../../domain/chart/seriesPaths';
import type { DrawCommand, SizeDp } from '../../domain/displayList';
import { getChangeColor } from '../../theme';
import { getHistoryConversion } from '../displayPrice';
import { createBox, findMaxExtent, type LayoutNode } from '../layout/LayoutNode';
import { createRect, createSolidFill } from '../layout/shapeNodes';
import { createText, createTruncatedText, type TextStyle } from '../layout/textNodes';
import { FAINT_OPACITY, FONTS, type WidgetColors } from '../widgetTheme';
import type { PairContext } from './singlePair';

const CANDLE_SPACING = 6;
const TICK_SPACING = 40;
const MAX_TICK_COUNT = 6;
const AXIS_GAP = 8;
/** Half an axis label, so that a tick at the end of the range keeps its label inside the chart. */
const VERTICAL_INSET = 7;
const MIN_AXIS_HEIGHT = 60;
const MAX_AXIS_WIDTH_RATIO = 0.3;
const AREA_OPACITY = 0.28;

type Plot = {
  left: number;
  right: number;
  top: number;
  bottom: number;
  getY(price: number): number;
};

function drawCandles(
  candles: Candle[],
  { left, right, getY }: Plot,
  colors: WidgetColors,
): DrawCommand[] {
  // A short history keeps narrow candles at the right edge.
  const start = Math.max(left, right - candles.length * 2 * CANDLE_SPACING);
  const { rising, falling } = buildCandlePaths(candles, {
    getX: createBandScale(candles.length, start, right),
    getY,
  });
  return [
    { ...rising, color: colors.positive },
    { ...falling, color: colors.negative },
  ]
    .filter(({ bodies }) => bodies !== '')
    .flatMap(({ bodies, wicks, color }) => [
      { type: 'path', data: wicks, stroke: { color, opacity: 1, width: 1 } },
      { type: 'path', data: bodies, fill: createSolidFill(color) },
    ]);
}

function drawLine(
  closes: number[],
  { left, right, top, bottom, getY }: Plot,
  colors: WidgetColors,
): DrawCommand[] {
  const color = colors[getChangeColor((closes[closes.length - 1] ?? 0) - (closes[0] ?? 0))];
  const { line, area } = buildLineAndAreaPaths(
    closes,
    { getX: createPointScale(closes.length, left, right), getY },
    bottom,
  );
  const stops = [
    { offset: 0, color, opacity: AREA_OPACITY },
    { offset: 1, color, opacity: 0 },
  ];
  return [
    {
      type: 'path',
      data: area,
      fill: { kind: 'linearGradient', x1: left, y1: top, x2: left, y2: bottom, stops },
    },
    { type: 'path', data: line, stroke: { color, opacity: 1, width: 1.75 } },
  ];
}

function createChartNotice(
  { candles, exchangeErrorKind, colors, localization }: PairContext,
  size: SizeDp,
): LayoutNode {
  const isLoading = candles === null && exchangeErrorKind === null;
  const text = localization.t(isLoading ? 'widget.chartLoading' : 'widget.chartUnavailable');
  const style: TextStyle = { ...FONTS.caption, color: colors.secondary, align: 'center' };
  return createBox(createTruncatedText(text, style, size.width), size, 'center');
}

/** Draws the newest candles that fit. The grid and its labels are omitted in a small chart. */
export function createPriceChart(context: PairContext, size: SizeDp): LayoutNode {
  const { colors, config, price, localization } = context;
  const { width, height } = size;
  const isLineChart = config.chartType === 'line';
  const candles = context.candles?.slice(-Math.ceil(width / CANDLE_SPACING)) ?? [];
  if (candles.length < (isLineChart ? 2 : 1)) {
    return createChartNotice(context, size);
  }
  const closes = candles.map(candle => candle.close);
  const { min, max } = isLineChart ? findValueRange(closes) : findCandleRange(candles);
  const { factor } = getHistoryConversion(price);
  const inset = height >= MIN_AXIS_HEIGHT ? VERTICAL_INSET : 2;
  const scale = createPriceScale({
    range: { min: min * factor, max: max * factor },
    top: inset,
    bottom: height - inset,
    tickCount: Math.min(MAX_TICK_COUNT, height / TICK_SPACING),
    minTickStep: 10 ** -price.ticker.priceDecimals,
  });
  const labelStyle: TextStyle = { ...FONTS.caption, color: colors.secondary, align: 'right' };
  const ticks = scale.ticks.map(tick => ({
    offset: scale.getY(tick),
    label: createText(localization.formatter.formatFixed(tick, scale.tickDecimals), labelStyle),
  }));
  const axisWidth =
    findMaxExtent(
      ticks.map(tick => tick.label),
      'width',
    ) + AXIS_GAP;
  const hasAxis = height >= MIN_AXIS_HEIGHT && axisWidth <= width * MAX_AXIS_WIDTH_RATIO;
  const plotWidth = hasAxis ? width - axisWidth : width;
  const gridLine = createRect(
    { width: plotWidth, height: 0.75 },
    createSolidFill(colors.primary, FAINT_OPACITY),
  );

  return {
    width,
    height,
    draw(x, y) {
      const plot: Plot = {
        left: x,
        right: x + plotWidth,
        top: y,
        bottom: y + height,
        getY: value => y + scale.getY(value * factor),
      };
      const axis = (hasAxis ? ticks : []).flatMap(({ offset, label }) => [
        ...gridLine.draw(x, y + offset),
        ...label.draw(x + width - label.width, y + offset - label.height / 2),
      ]);
      return [
        ...axis,
        ...(isLineChart ? drawLine(closes, plot, colors) : drawCandles(candles, plot, colors)),
      ];
    },
  };
}
