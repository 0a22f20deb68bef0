import { DAY_MS, type Pair } from '@goldwick/market-data';
import {
  convertAmount,
  convertChangePct,
  getConversionRate,
  requiresReferenceTicker,
  type ConversionRate,
} from '../domain/prices/conversion';
import { formatPairName } from '../domain/pairs/formatPairName';
import type { Localization } from '../i18n/localization';
import { getFreshness, mergeFreshness, type Freshness } from './freshness';
import type { WidgetContext } from './WidgetContext';
import type { WidgetData } from './WidgetData';

/** Fiat rates move slowly and come from the backend's cache, so they outlast a price. */
const FX_MAX_AGE_MS = DAY_MS;

export type DisplayChange = { percent: number; text: string; spokenText: string };

/** A ticker in the currency that the widget shows. */
export type DisplayPrice = {
  ticker: Pair;
  currency: string;
  /** Null when the price is in the pair's own quote. */
  rate: ConversionRate | null;
  /** The number alone. */
  amountText: string;
  /** The drawn text: it names the currency when that differs from the configured one. */
  text: string;
  change: DisplayChange | null;
  freshness: Freshness;
};

export function buildDisplayChange(
  percent: number | null,
  { t, formatter }: Localization,
  changeBasis: Pair['changeBasis'] = 'rolling24h',
): DisplayChange | null {
  if (percent === null) {
    return null;
  }
  const change = formatter.formatPercentChange(percent);
  if (changeBasis === 'utcDay') {
    const text = t('widget.changeToday', { change });
    return { percent, text, spokenText: text };
  }
  return { percent, text: change, spokenText: t('widget.spoken.change', { change }) };
}

export function buildQuotedPrice(
  ticker: Pair,
  hasFetchFailed: boolean,
  data: Pick<WidgetData, 'now' | 'maxAgeMs' | 'localization'>,
): DisplayPrice {
  const text = data.localization.formatter.formatExact(ticker.lastPrice, ticker.priceDecimals);
  return {
    ticker,
    currency: ticker.quote,
    rate: null,
    amountText: text,
    text,
    change: buildDisplayChange(ticker.change24hPct, data.localization, ticker.changeBasis),
    freshness: getFreshness(ticker.updatedAt, data, hasFetchFailed),
  };
}

/** A converted price is as old as the oldest ticker in it, and also expires with its fiat rate. */
function getConvertedFreshness(
  context: WidgetContext,
  price: DisplayPrice,
  currency: string,
  rate: ConversionRate,
): Freshness {
  const tickerFreshness = [price.currency, currency]
    .filter(requiresReferenceTicker)
    .flatMap(asset => context.conversionData.referenceTickers[asset] ?? [])
    .map(ticker => getFreshness(ticker.updatedAt, context))
    .reduce(mergeFreshness, price.freshness);
  if (rate.updatedAt === null) {
    return tickerFreshness;
  }
  const rateFreshness = getFreshness(rate.updatedAt, { now: context.now, maxAgeMs: FX_MAX_AGE_MS });
  const merged = mergeFreshness(tickerFreshness, rateFreshness);
  const isRateStale = rateFreshness.staleFrom <= context.now;
  return isRateStale ? merged : { ...merged, updatedAt: tickerFreshness.updatedAt };
}

/** Converts to the config's base currency. A coin is not converted to itself, which would always give 1. */
export function buildDisplayPrice(
  context: WidgetContext,
  ticker: Pair,
  hasFetchFailed: boolean,
): DisplayPrice {
  const { config, conversionData, localization } = context;
  const price = buildQuotedPrice(ticker, hasFetchFailed, context);
  const currency = config.baseCurrency;
  if (currency === null || currency === ticker.quote) {
    return price;
  }
  const rate = getConversionRate(ticker.quote, currency, conversionData);
  if (!rate || currency === ticker.base) {
    return { ...price, text: `${price.text} ${ticker.quote}` };
  }
  const isAtPar = rate.numerator.eq(rate.denominator);
  const text = isAtPar
    ? price.text
    : localization.formatter.formatSignificant(convertAmount(ticker.lastPrice, rate));
  const changePct =
    ticker.change24hPct === null ? null : convertChangePct(ticker.change24hPct, rate);
  return {
    ticker,
    currency,
    rate,
    amountText: text,
    text,
    change: buildDisplayChange(changePct, localization, ticker.changeBasis),
    freshness: getConvertedFreshness(context, price, currency, rate),
  };
}

/**
 * Returns the currency of past prices (low, high, chart axis) and their factor from the quote.
 * They stay in the quote when the rate involves a coin, because today's rate did not apply to them.
 */
export function getHistoryConversion({ ticker, currency, rate }: DisplayPrice): {
  currency: string;
  factor: number;
} {
  if (!rate || [ticker.quote, currency].some(requiresReferenceTicker)) {
    return { currency: ticker.quote, factor: 1 };
  }
  return { currency, factor: convertAmount(1, rate).toNumber() };
}

export function describePrice({ ticker, amountText, currency, change }: DisplayPrice): string {
  const description = `${formatPairName(ticker)}, ${amountText} ${currency}`;
  return change ? `${description}, ${change.spokenText}` : description;
}
