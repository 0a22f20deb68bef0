import Big from 'big.js';
import type { SizeDp } from '../../domain/displayList';
import { buildDisplayChange } from '../displayPrice';
import {
  createBox,
  createColumn,
  createRow,
  createSplitRow,
  EMPTY_NODE,
  type LayoutNode,
} from '../layout/LayoutNode';
import { createRect, createSolidFill } from '../layout/shapeNodes';
import { createDonut, createLegend } from '../parts/allocation';
import { hasCardHeight } from '../parts/card';
import type { CoinEntry } from '../parts/coinEntry';
import { createCoinTable } from '../parts/coinTable';
import { getCustomTitle } from '../parts/header';
import {
  buildPortfolioContent,
  type PortfolioContext,
  type PortfolioPage,
} from '../parts/portfolioCard';
import {
  buildPortfolioSummary,
  createPortfolioSummary,
  formatPortfolioValue,
  PRIVACY_MASK,
  type PortfolioSummary,
} from '../parts/portfolioSummary';
import type { WidgetContent, WidgetContext } from '../WidgetContext';
import type { WidgetPortfolio } from '../WidgetData';

const SECTION_GAP = 16;
const SUMMARY_HEIGHT = 88;
const LEGEND_WIDTH = 96;
const MAX_DONUT_DIAMETER = 200;
const MIN_STACKED_BODY_HEIGHT = 200;
const MIN_INLINE_LEGEND_WIDTH = 440;
const HEADER_AND_FOOTER_HEIGHT = 36;
const MIN_HOLDING_ROW_HEIGHT = 26;
const MIN_COMPACT_QUANTITY = 1e6;
const QUANTITY_DIGIT_COUNT = 8;

function createSummaryBody(
  context: PortfolioContext,
  summary: PortfolioSummary,
  size: SizeDp,
): LayoutNode {
  const { width, height } = size;
  if (context.portfolio.allocation.length === 0) {
    return createPortfolioSummary(context, summary, size);
  }
  if (height >= MIN_STACKED_BODY_HEIGHT) {
    const diameter = Math.min(
      MAX_DONUT_DIAMETER,
      height - SUMMARY_HEIGHT - SECTION_GAP,
      width - LEGEND_WIDTH - 2 * SECTION_GAP,
    );
    const legend = createLegend(context, {
      width: LEGEND_WIDTH,
      height: height - SUMMARY_HEIGHT - SECTION_GAP,
    });
    const allocation = createRow([createDonut(context, diameter), legend], 2 * SECTION_GAP);
    return createColumn(
      [
        createBox(createPortfolioSummary(context, summary, { width, height: SUMMARY_HEIGHT }), {
          height: SUMMARY_HEIGHT,
        }),
        createBox(allocation, { width, height: height - SUMMARY_HEIGHT }, 'center'),
      ],
      0,
    );
  }
  const donut = createDonut(context, Math.min(height * 0.88, width * 0.28));
  const legend =
    width >= MIN_INLINE_LEGEND_WIDTH
      ? createLegend(context, { width: LEGEND_WIDTH, height })
      : EMPTY_NODE;
  const allocation = createRow([donut, legend], SECTION_GAP);
  const summarySize = { width: width - allocation.width - SECTION_GAP / 2, height };
  return createSplitRow(createPortfolioSummary(context, summary, summarySize), allocation, width);
}

function buildSummaryPage(context: PortfolioContext): PortfolioPage {
  const { totalPnl } = context.portfolio;
  const { t } = context.localization;
  const label = t(Number(totalPnl) < 0 ? 'widget.loss' : 'widget.profit');
  const summary = buildPortfolioSummary(
    context,
    totalPnl,
    context.isPrivacyModeOn ? t('widget.pnl') : label,
  );
  return {
    createBody: size => createSummaryBody(context, summary, size),
    spokenSentences: summary.spokenSentences,
  };
}

function formatQuantity(
  { localization, isPrivacyModeOn }: PortfolioContext,
  amount: string,
): string {
  if (isPrivacyModeOn) {
    return PRIVACY_MASK;
  }
  return Number(amount) >= MIN_COMPACT_QUANTITY
    ? localization.formatter.formatCompact(Number(amount))
    : localization.formatter.formatExact(new Big(amount).prec(QUANTITY_DIGIT_COUNT));
}

function buildHoldingEntry(
  context: PortfolioContext,
  holding: WidgetPortfolio['holdings'][number],
): CoinEntry {
  const { localization, freshness } = context;
  const { coin, amount, value, change24hPct } = holding;
  const name = `${formatQuantity(context, amount)} ${coin}`;
  if (value === null) {
    return { coin, name, value: null, notice: localization.t('widget.noPrice') };
  }
  const change = buildDisplayChange(change24hPct, localization);
  return { coin, name, value: { text: formatPortfolioValue(context, value), change, freshness } };
}

function buildHoldingsPage(context: PortfolioContext): PortfolioPage {
  const { holdings, currency } = context.portfolio;
  const tableHeight = context.size.height - (hasCardHeight(context) ? HEADER_AND_FOOTER_HEIGHT : 0);
  const rowCount = Math.max(1, Math.floor(tableHeight / MIN_HOLDING_ROW_HEIGHT));
  const entries = holdings.slice(0, rowCount).map(holding => buildHoldingEntry(context, holding));
  const omittedCount = holdings.length - entries.length;
  const moreText =
    omittedCount > 0 ? context.localization.t('widget.moreHoldings', { count: omittedCount }) : '';
  const spokenRows = entries.map(({ name, value, notice }) =>
    value ? `${name}, ${value.text} ${currency}` : `${name}, ${notice}`,
  );
  return {
    subtitle: moreText ? `${currency} · ${moreText}` : currency,
    createBody: size => createCoinTable(context, entries, size),
    spokenSentences: [...spokenRows, moreText],
  };
}

function createPageIndicator({ config, colors }: WidgetContext): LayoutNode {
  const active = createRect({ width: 14, height: 5 }, createSolidFill(colors.accent));
  const inactive = createRect({ width: 5, height: 5 }, createSolidFill(colors.secondary));
  return createRow(config.page === 0 ? [active, inactive] : [inactive, active], 4);
}

/** Page 0 is the total with its allocation, and page 1 lists the holdings. A centre tap flips them. */
export function buildPortfolioProContent(context: WidgetContext): WidgetContent {
  const { t } = context.localization;
  const isSummary = context.config.page === 0;
  const title =
    getCustomTitle(context) || t(isSummary ? 'widget.title.portfolio' : 'widget.title.holdings');
  const label = t(isSummary ? 'widget.action.showHoldings' : 'widget.action.showSummary');
  return buildPortfolioContent(
    context,
    { icon: 'portfolio', title },
    isSummary ? buildSummaryPage : buildHoldingsPage,
    {
      indicator: createPageIndicator(context),
      flipAction: { kind: 'runCommand', command: 'flipPage', label },
    },
  );
}
