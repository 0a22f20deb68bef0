import { EXCHANGE_NAMES } from '@goldwick/market-data';
import { MARKET_LINK } from '../../config/deepLinks';
import { formatPairName } from '../../domain/pairs/formatPairName';
import { buildDisplayPrice, describePrice, type DisplayPrice } from '../displayPrice';
import { mergeFreshness } from '../freshness';
import {
  createBox,
  createColumn,
  createRow,
  EMPTY_NODE,
  type LayoutNode,
} from '../layout/LayoutNode';
import { truncateText } from '../layout/measureText';
import { createTimelineNode } from '../layout/timeline';
import {
  buildAccessibilityLabels,
  buildStatusTimeline,
  type StatusTimeline,
} from '../updateStatus';
import type { WidgetContent, WidgetContext } from '../WidgetContext';
import type { WidgetPrice } from '../WidgetData';
import { FONTS } from '../widgetTheme';
import { createCard } from './card';
import { createCoinColumns } from './coinColumns';
import type { CoinEntry } from './coinEntry';
import { createCoinTable } from './coinTable';
import {
  createFooter,
  createStatus,
  findDepegWarning,
  STATUS_ICON_SIZE,
  type FooterCaption,
} from './footer';
import { createHeader, createSettingsIcon, getCustomTitle, type Heading } from './header';
import { buildNoPriceContent } from './placeholders';

const MIN_HEADER_LAYOUT_HEIGHT = 94;
const MIN_FOOTER_LAYOUT_HEIGHT = 60;
const MIN_ROW_HEIGHT = 17;
const MAX_SINGLE_TABLE_ASPECT_RATIO = 5.25;
const MIN_GUTTER_TIME_LAYOUT_WIDTH = 420;
const GUTTER_TIME_WIDTH = 48;
const GUTTER_GAP = 4;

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

/** The settings icon above the status, which includes the time only in a wide widget. */
function createGutter(
  context: WidgetContext,
  statusTimeline: StatusTimeline,
  height: number,
): LayoutNode {
  const hasTime = statusTimeline.length > 0 && context.size.width >= MIN_GUTTER_TIME_LAYOUT_WIDTH;
  const width = hasTime ? GUTTER_TIME_WIDTH : STATUS_ICON_SIZE;
  const settingsIcon = createSettingsIcon(context);
  const status = createTimelineNode(statusTimeline, updateStatus =>
    createBox(createStatus(context, updateStatus, width), { width }, 'right'),
  );
  const spacerHeight = Math.max(0, height - GUTTER_GAP - settingsIcon.height - status.height);
  return createColumn(
    [settingsIcon, createBox(EMPTY_NODE, { width, height: spacerHeight }), status],
    0,
    'right',
  );
}

/** Has no header. The title and the status are in the footer, if there is height for one. */
function createShortLayout(
  context: WidgetContext,
  entries: CoinEntry[],
  statusTimeline: StatusTimeline,
  caption: FooterCaption,
): LayoutNode {
  const { size } = context;
  const hasFooter = size.height >= MIN_FOOTER_LAYOUT_HEIGHT;
  const title = truncateText(getCustomTitle(context), FONTS.caption, size.width / 2);
  const texts = title ? [...caption.texts.map(text => `${title} · ${text}`), title] : caption.texts;
  const footer = hasFooter
    ? createFooter(context, statusTimeline, { ...caption, texts })
    : EMPTY_NODE;
  const height = size.height - footer.height;

  const gutter = createGutter(context, hasFooter ? [] : statusTimeline, height);
  const columns = createCoinColumns(context, entries, {
    width: size.width - gutter.width - GUTTER_GAP,
    height: hasFooter ? height - GUTTER_GAP : height,
  });
  return createColumn([createBox(createRow([columns, gutter], GUTTER_GAP), { height }), footer], 0);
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

  const node =
    size.height < MIN_HEADER_LAYOUT_HEIGHT
      ? createShortLayout(context, entries, statusTimeline, caption)
      : createCard(context, {
          header: createHeader(context, heading),
          footer: createFooter(context, statusTimeline, caption),
          createBody(bodySize) {
            const minTableHeight = Math.max(
              entries.length * MIN_ROW_HEIGHT,
              bodySize.width / MAX_SINGLE_TABLE_ASPECT_RATIO,
            );
            const createList =
              bodySize.height >= minTableHeight ? createCoinTable : createCoinColumns;
            return createList(context, entries, bodySize);
          },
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
