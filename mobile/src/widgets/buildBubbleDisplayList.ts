import type { Pair } from '@goldwick/market-data';
import type { DisplayList } from '../domain/displayList';
import { formatPairName } from '../domain/pairs/formatPairName';
import type { WidgetAppearance } from '../domain/widgetConfig';
import { APPEARANCE_PRESETS } from './appearancePresets';
import { buildQuotedPrice, describePrice } from './displayPrice';
import { buildStalenessTimeline } from './freshness';
import { createColumn, createRow, EMPTY_NODE, type LayoutNode } from './layout/LayoutNode';
import { createIcon } from './layout/shapeNodes';
import { createText } from './layout/textNodes';
import { createTimelineNode } from './layout/timeline';
import { createCoinLogo, getChangeTextColor } from './parts/badges';
import { STATUS_ICON_SIZE } from './parts/footer';
import { drawContent, drawFrame } from './parts/frame';
import { buildOpenChartAction } from './parts/singlePair';
import { joinSentences } from './updateStatus';
import type { WidgetContent } from './WidgetContext';
import type { WidgetData, WidgetPrice } from './WidgetData';
import { FONTS, getWidgetColors } from './widgetTheme';

const HEIGHT = 48;
const LOGO_SIZE = 30;
const LOGO_MARGIN = (HEIGHT - LOGO_SIZE) / 2;
const END_PADDING = 16;
const APPEARANCE: WidgetAppearance = {
  ...APPEARANCE_PRESETS.dark,
  borderWidth: 1,
  cornerRadius: HEIGHT / 2,
};
const COLORS = getWidgetColors(APPEARANCE);

type BubbleData = Pick<WidgetData, 'now' | 'localization' | 'maxAgeMs'> & { price: WidgetPrice };
type BubbleContent = Omit<WidgetContent, 'tapActions'>;

function createBubbleLines(coin: string, accessory: LayoutNode, value: LayoutNode): LayoutNode {
  const name = createText(coin, { ...FONTS.badge, color: COLORS.secondary });
  return createColumn([createRow([name, accessory], 5), value], 0);
}

function buildPriceContent(ticker: Pair, data: BubbleData): BubbleContent {
  const { t, formatter } = data.localization;
  const price = buildQuotedPrice(ticker, data.price.hasFetchFailed, data);
  const timeline = buildStalenessTimeline(price.freshness, data.now);
  const staleIcon = createIcon('stale', STATUS_ICON_SIZE, COLORS.secondary);
  const staleText = t('widget.spoken.stale', { time: formatter.formatDateTime(ticker.updatedAt) });
  const change = price.change
    ? createText(price.change.text, {
        ...FONTS.badge,
        color: getChangeTextColor(price.change, COLORS),
      })
    : EMPTY_NODE;
  return {
    node: createTimelineNode(timeline, isStale => {
      const value = createText(price.text, {
        ...FONTS.value,
        color: isStale ? COLORS.secondary : COLORS.primary,
      });
      return createBubbleLines(ticker.base, isStale ? staleIcon : change, value);
    }),
    accessibilityLabels: timeline.map(({ state: isStale, visibility }) => ({
      text: joinSentences([describePrice(price), isStale ? staleText : '']),
      ...visibility,
    })),
  };
}

function buildNoticeContent({ price, localization: { t } }: BubbleData): BubbleContent {
  const pendingText = t(price.hasFetchFailed ? 'widget.noPrice' : 'common.loading');
  const text = price.isUnavailable ? t('common.pairUnavailable') : pendingText;
  return {
    node: createBubbleLines(
      price.pair.base,
      EMPTY_NODE,
      createText(text, { ...FONTS.heading, color: COLORS.primary }),
    ),
    accessibilityLabels: [{ text: `${formatPairName(price.pair)}, ${text}` }],
  };
}

/** The floating bubble: a pill whose width follows its content. */
export function buildBubbleDisplayList(data: BubbleData): DisplayList {
  const { pair, ticker, isUnavailable } = data.price;
  const { node, accessibilityLabels } =
    ticker && !isUnavailable ? buildPriceContent(ticker, data) : buildNoticeContent(data);
  const row = createRow([createCoinLogo(pair.base, LOGO_SIZE), node], LOGO_MARGIN);
  const size = { width: Math.ceil(LOGO_MARGIN + row.width + END_PADDING), height: HEIGHT };
  const area = { x: LOGO_MARGIN, y: 0, width: row.width, height: HEIGHT };
  return {
    ...size,
    commands: [...drawFrame(APPEARANCE, size), ...drawContent(APPEARANCE, row, area)],
    accessibilityLabels,
    tapActions: { body: buildOpenChartAction(pair, data.localization.t) },
  };
}
