import { EXCHANGE_NAMES, type PairRef } from '@goldwick/market-data';
import type { TFunction } from 'i18next';
import { buildChartLink } from '../../config/deepLinks';
import type { TapAction } from '../../domain/displayList';
import { formatPairName } from '../../domain/pairs/formatPairName';
import { buildDisplayPrice, describePrice, type DisplayPrice } from '../displayPrice';
import type { LayoutNode } from '../layout/LayoutNode';
import {
  buildAccessibilityLabels,
  buildStatusTimeline,
  type StatusTimeline,
} from '../updateStatus';
import type { WidgetContent, WidgetContext } from '../WidgetContext';
import { createFooter, findDepegWarning } from './footer';
import { getCustomTitle, type Heading } from './header';
import { buildNoPriceContent } from './placeholders';

export type PairContext = WidgetContext & {
  price: DisplayPrice;
  heading: Heading;
  statusTimeline: StatusTimeline;
};

type PairLayout = {
  node: LayoutNode;
  /** Announced after the price. */
  spokenDetail?: string;
  /** Default: open the pair's chart. */
  bodyAction?: TapAction;
};

export function buildOpenChartAction(pair: PairRef, t: TFunction): TapAction {
  return {
    kind: 'openLink',
    url: buildChartLink(pair),
    label: t('widget.action.openChart', { pair: formatPairName(pair) }),
  };
}

function buildPairHeading(context: WidgetContext, coin: string, currency: string): Heading {
  const title = getCustomTitle(context);
  return title === '' && context.config.appearance.showName
    ? { coin, title: coin, subtitle: `/${currency}` }
    : { coin, title };
}

/** Returns what a heading without the pair leaves out: the pair, or only its currency when the name is hidden. */
export function getOmittedPairName({ config, price }: PairContext): string {
  return config.appearance.showName
    ? formatPairName({ base: price.ticker.base, quote: price.currency })
    : price.currency;
}

export function createPairFooter(context: PairContext, note?: string): LayoutNode {
  const { heading, price, statusTimeline } = context;
  const exchangeName = EXCHANGE_NAMES[price.ticker.exchange];
  const detail = note ?? (heading.subtitle ? undefined : getOmittedPairName(context));
  return createFooter(context, statusTimeline, {
    texts: detail ? [`${exchangeName} · ${detail}`, detail] : [exchangeName],
    warning: price.rate ? findDepegWarning(context) : undefined,
  });
}

/** Handles what the single-pair styles share, and calls `buildLayout` only when there is a price. */
export function buildSinglePairContent(
  context: WidgetContext,
  buildLayout: (pairContext: PairContext) => PairLayout,
): WidgetContent {
  const [widgetPrice] = context.prices;
  const title = getCustomTitle(context);
  if (!widgetPrice) {
    return buildNoPriceContent(context, { title });
  }
  const { pair, ticker, isUnavailable, hasFetchFailed } = widgetPrice;
  if (!ticker || isUnavailable || context.exchangeErrorKind === 'regionBlocked') {
    return buildNoPriceContent(context, buildPairHeading(context, pair.base, pair.quote));
  }
  const price = buildDisplayPrice(context, ticker, hasFetchFailed);
  const heading = buildPairHeading(context, pair.base, price.currency);
  const statusTimeline = buildStatusTimeline(context, price.freshness);
  const {
    node,
    spokenDetail = '',
    bodyAction,
  } = buildLayout({ ...context, price, heading, statusTimeline });
  const sentences = [title, describePrice(price), spokenDetail, EXCHANGE_NAMES[pair.exchange]];
  return {
    node,
    accessibilityLabels: buildAccessibilityLabels(sentences, statusTimeline),
    tapActions: { body: bodyAction ?? buildOpenChartAction(pair, context.localization.t) },
  };
}
