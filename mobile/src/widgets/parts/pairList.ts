import { EXCHANGE_NAMES } from '@goldwick/market-data';
import { MARKET_LINK } from '../../config/deepLinks';
import type { SizeDp } from '../../domain/displayList';
import { formatPairName } from '../../domain/pairs/formatPairName';
import { buildDisplayPrice, describePrice, type DisplayPrice } from '../displayPrice';
import { mergeFreshness } from '../freshness';
import type { LayoutNode } from '../layout/LayoutNode';
import { buildAccessibilityLabels, buildStatusTimeline } from '../updateStatus';
import type { WidgetContent, WidgetContext } from '../WidgetContext';
import type { WidgetPrice } from '../WidgetData';
import { createCard } from './card';
import { createCoinColumns } from './coinColumns';
import type { CoinEntry } from './coinEntry';
import { createCoinTable } from './coinTable';
import { createFooter, findDepegWarning } from './footer';
import { createHeader, getCustomTitle, type Heading } from './header';
import { buildNoPriceContent } from './placeholders';
import { createShortPairList } from './shortPairList';

/** A custom title keeps the header in less height than the default title does. */
const MIN_HEADER_LAYOUT_HEIGHTS = { defaultTitle: 100, customTitle: 82 };
const MIN_ROW_HEIGHT = 17;
/** Keeps the pairs side by side in one launcher row, which can be 130 dp high. */
const MIN_TABLE_HEIGHT = 76;
const MAX_SINGLE_TABLE_ASPECT_RATIO = 5.25;

type PairEntry = CoinEntry & {
  value: DisplayPrice | null;
  currency: string;
  spokenText: string;
};

export function buildPairEntry(
  context: WidgetContext,
  { pair, ticker, isUnavailable, hasFetchFailed }: WidgetPrice,
): PairEntry {
  const { t } = context.localization;
  const names = { coin: pair.base, name: pair.base };
  if (ticker && !isUnavailable) {
    const value = buildDisplayPrice(context, ticker, hasFetchFailed);
    return { ...names, value, currency: value.currency, spokenText: describePrice(value) };
  }
  const failureNotice = hasFetchFailed ? t('widget.noPrice') : undefined;
  const notice = isUnavailable ? t('common.pairUnavailable') : failureNotice;
  const spokenText = `${formatPairName(pair)}, ${notice ?? t('common.loading')}`;
  return {
    ...names,
    value: null,
    notice,
    currency: context.config.baseCurrency ?? pair.quote,
    spokenText,
  };
}

function createListBody(context: WidgetContext, entries: CoinEntry[], size: SizeDp): LayoutNode {
  const minTableHeight = Math.max(
    MIN_TABLE_HEIGHT,
    entries.length * MIN_ROW_HEIGHT,
    size.width / MAX_SINGLE_TABLE_ASPECT_RATIO,
  );
  return size.height >= minTableHeight
    ? createCoinTable(context, entries, size)
    : createCoinColumns(context, entries, size);
}

/** The content of multiCoin and topVolume: rows when they fit, and otherwise side by side. */
export function buildPairListContent(
  context: WidgetContext,
  heading: Heading,
  pairEntries: PairEntry[],
): WidgetContent {
  const { config, localization, size } = context;
  const prices = pairEntries.flatMap(entry => entry.value ?? []);
  const hasContent = pairEntries.some(entry => entry.notice === undefined);
  if (!hasContent || context.exchangeErrorKind === 'regionBlocked') {
    return buildNoPriceContent(context, heading);
  }
  const freshness =
    prices.length > 0 ? prices.map(price => price.freshness).reduce(mergeFreshness) : null;
  const statusTimeline = buildStatusTimeline(context, freshness);

  // The footer names a shared currency. With mixed currencies, each pair names its own.
  const [currency, ...otherCurrencies] = new Set(pairEntries.map(entry => entry.currency));
  const hasSharedCurrency = otherCurrencies.length === 0;
  const entries = hasSharedCurrency
    ? pairEntries
    : pairEntries.map(entry => ({
        ...entry,
        name: formatPairName({ base: entry.coin, quote: entry.currency }),
      }));
  const exchangeName = EXCHANGE_NAMES[config.exchange];
  const caption = {
    texts: hasSharedCurrency ? [`${exchangeName} · ${currency}`, exchangeName] : [exchangeName],
    warning: prices.some(price => price.rate) ? findDepegWarning(context) : undefined,
  };

  const { defaultTitle, customTitle } = MIN_HEADER_LAYOUT_HEIGHTS;
  const minHeaderLayoutHeight = getCustomTitle(context) === '' ? defaultTitle : customTitle;
  const node =
    size.height < minHeaderLayoutHeight
      ? createShortPairList(context, { entries, statusTimeline, caption })
      : createCard(context, {
          header: createHeader(context, heading),
          footer: createFooter(context, statusTimeline, caption),
          createBody: bodySize => createListBody(context, entries, bodySize),
        });
  const sentences = [heading.title, ...entries.map(entry => entry.spokenText), exchangeName];
  return {
    node,
    accessibilityLabels: buildAccessibilityLabels(sentences, statusTimeline),
    tapActions: {
      body: {
        kind: 'openLink',
        url: MARKET_LINK,
        label: localization.t('widget.action.openMarket'),
      },
    },
  };
}
