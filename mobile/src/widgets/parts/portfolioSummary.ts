import type { SizeDp } from '../../domain/displayList';
import { getCurrencyDecimals } from '../../domain/numbers/numberFormatter';
import { getChangeColor } from '../../theme';
import { buildDisplayChange, type DisplayChange } from '../displayPrice';
import { createExpiringNode } from '../freshness';
import {
  createColumn,
  createRow,
  getOccupiedWidth,
  selectFitting,
  type LayoutNode,
} from '../layout/LayoutNode';
import {
  appendOnBaseline,
  createFirstFittingText,
  createFittedText,
  createText,
} from '../layout/textNodes';
import { FONTS, type WidgetColors } from '../widgetTheme';
import { createChangeBadge } from './badges';
import { findDepegWarning } from './footer';
import type { PortfolioContext } from './portfolioCard';

export const PRIVACY_MASK = '••••';
const UNKNOWN_TOTAL = '—';
const LINE_GAP = 4;
const WORD_GAP = 6;
const MIN_TOTAL_HEIGHT = 20;
const MIN_INLINE_CURRENCY_WIDTH = 170;

/** A signed amount that follows the change badge. */
type SummaryAmount = { label: string; text: string; color: 'secondary' | 'positive' | 'negative' };

/** Masked before layout, so that privacy mode leaks no amount through a width or a font size. */
export type PortfolioSummary = {
  totalText: string;
  change: DisplayChange | null;
  amount: SummaryAmount | null;
  /** Alternatives from the longest to the shortest. */
  warnings: string[];
  spokenSentences: string[];
};

function listWarnings(context: PortfolioContext): string[] {
  const { t } = context.localization;
  const count = context.portfolio.unpricedCount;
  if (count > 0) {
    return [t('widget.unpriced', { count }), t('widget.unpricedShort', { count })];
  }
  const depegWarning = findDepegWarning(context);
  return depegWarning ? [depegWarning] : [];
}

export function formatPortfolioValue(
  { portfolio, localization, isPrivacyModeOn }: PortfolioContext,
  value: string,
): string {
  return isPrivacyModeOn
    ? PRIVACY_MASK
    : localization.formatter.formatMoney(value, portfolio.currency);
}

function buildSummaryAmount(
  { portfolio, localization, isPrivacyModeOn }: PortfolioContext,
  value: string,
  label: string,
): SummaryAmount {
  if (isPrivacyModeOn) {
    return { label, text: PRIVACY_MASK, color: 'secondary' };
  }
  const text = localization.formatter.formatSigned(value, getCurrencyDecimals(portfolio.currency));
  return { label, text, color: getChangeColor(Number(value)) };
}

export function buildPortfolioSummary(
  context: PortfolioContext,
  signedValue: string | null,
  label = '',
): PortfolioSummary {
  const { totalValue, change24hPct, currency } = context.portfolio;
  const totalText = totalValue === null ? UNKNOWN_TOTAL : formatPortfolioValue(context, totalValue);
  const change = buildDisplayChange(change24hPct, context.localization);
  const amount = signedValue === null ? null : buildSummaryAmount(context, signedValue, label);
  const warnings = listWarnings(context);
  const spokenSentences = [
    `${totalText} ${currency}`,
    change?.spokenText ?? '',
    amount ? `${amount.label} ${amount.text}`.trim() : '',
    warnings[0] ?? '',
  ];
  return { totalText, change, amount, warnings, spokenSentences };
}

function createChangeRow(
  { change, amount }: PortfolioSummary,
  colors: WidgetColors,
  width: number,
): LayoutNode {
  const badge = createChangeBadge(change, colors, width);
  if (!amount) {
    return badge;
  }
  const label = createText(amount.label, {
    ...FONTS.label,
    fontWeight: 400,
    color: colors.secondary,
  });
  const value = createText(amount.text, { ...FONTS.label, color: colors[amount.color] });
  const amountWidth = width - getOccupiedWidth(badge, WORD_GAP);
  return createRow(
    [badge, selectFitting([createRow([label, value], WORD_GAP)], { width: amountWidth })],
    WORD_GAP,
  );
}

/** The currency goes under the total in a narrow area that has the height for it. */
function createTotal(
  totalText: string,
  currency: string,
  colors: WidgetColors,
  { width, height }: SizeDp,
): LayoutNode {
  const totalStyle = { ...FONTS.display, color: colors.primary };
  const currencyStyle = { ...FONTS.caption, color: colors.secondary };
  const label = createText(currency, currencyStyle);
  if (width < MIN_INLINE_CURRENCY_WIDTH && height - label.height >= MIN_TOTAL_HEIGHT) {
    return createColumn(
      [
        createFittedText(totalText, totalStyle, { width, height: height - label.height - 1 }),
        label,
      ],
      1,
    );
  }
  const suffix = createFittedText(currency, currencyStyle, { width: width / 4 });
  const total = createFittedText(totalText, totalStyle, {
    width: width - suffix.width - WORD_GAP,
    height,
  });
  return appendOnBaseline(total, suffix, WORD_GAP);
}

/** Hands out the height in order of importance: total, warning, change. */
export function createPortfolioSummary(
  context: PortfolioContext,
  summary: PortfolioSummary,
  { width, height }: SizeDp,
): LayoutNode {
  const warning = createFirstFittingText(
    summary.warnings,
    { ...FONTS.caption, color: context.colors.accent },
    width,
  );
  return createExpiringNode(context, context.freshness, colors => {
    const changeRow = createChangeRow(summary, colors, width);
    const details = selectFitting([createColumn([changeRow, warning], LINE_GAP), warning], {
      height: height - MIN_TOTAL_HEIGHT - LINE_GAP,
    });
    const total = createTotal(summary.totalText, context.portfolio.currency, colors, {
      width,
      height: height - details.height - LINE_GAP,
    });
    const gap = Math.min(
      2 * LINE_GAP,
      Math.max(LINE_GAP, (height - total.height - details.height) / 4),
    );
    return createColumn([total, details], gap);
  });
}
