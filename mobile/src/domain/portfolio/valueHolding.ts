import { getPairId, type Pair } from '@goldwick/market-data';
import Big from 'big.js';
import {
  convertAmount,
  getConversionRate,
  type ConversionData,
  type ConversionRate,
} from '../prices/conversion';
import type { Asset, Holding } from './holding';

export type PortfolioPrices = {
  /** The cached ticker of each held pair that is still trading. */
  tickersById: ReadonlyMap<string, Pair>;
  conversionData: ConversionData;
};

/** Amounts are in the valuation's currency. A figure that cannot be computed is null. */
export type HoldingValuation = {
  holding: Holding;
  value: Big | null;
  /** Null without a buy price. */
  pnl: Big | null;
  /** The value now divided by the value 24 hours ago; null when the price has no known change. */
  changeRatio: number | null;
  isManuallyPriced: boolean;
  /** The tickers that `value` rests on, which decide whether it is stale. */
  tickers: Pair[];
};

/** The price of one unit of a holding, before conversion. */
type Quote = {
  price: number | string;
  currency: string;
  changePct: number | null;
  ticker?: Pair;
  isManual?: boolean;
};

type Conversion = { rate: ConversionRate; tickers: Pair[] };

const UNPRICED = { value: null, pnl: null, changeRatio: null, isManuallyPriced: false };

function findMarketQuote(asset: Asset, currency: string, prices: PortfolioPrices): Quote | null {
  if (asset.kind === 'custom') {
    return null;
  }
  if (asset.kind === 'currency' || asset.coin === currency) {
    return { price: 1, currency: asset.coin, changePct: 0 };
  }
  const ticker = prices.tickersById.get(getPairId(asset.pair));
  return ticker
    ? { price: ticker.lastPrice, currency: ticker.quote, changePct: ticker.change24hPct, ticker }
    : null;
}

function findConversion(from: string, to: string, data: ConversionData): Conversion | null {
  const rate = getConversionRate(from, to, data);
  const assets = from === to ? [] : [from, to];
  return rate && { rate, tickers: assets.flatMap(asset => data.referenceTickers[asset] ?? []) };
}

function computeChangeRatio({ changePct }: Quote, rate: ConversionRate): number | null {
  if (changePct === null) {
    return null;
  }
  const ratio = (1 + changePct / 100) * rate.changeRatio;
  // An exchange can round a collapse to -100%, from which no earlier value follows.
  return ratio > 0 && Number.isFinite(ratio) ? ratio : null;
}

/** The returned function values a holding in `currency`, and computes each conversion rate once. */
export function createHoldingValuator(
  currency: string,
  prices: PortfolioPrices,
): (holding: Holding) => HoldingValuation {
  const conversions = new Map<string, Conversion | null>();

  function getConversion(fromCurrency: string): Conversion | null {
    if (!conversions.has(fromCurrency)) {
      conversions.set(fromCurrency, findConversion(fromCurrency, currency, prices.conversionData));
    }
    return conversions.get(fromCurrency) ?? null;
  }

  function findQuote({ asset, manualPrice }: Holding): Quote | null {
    const marketQuote = findMarketQuote(asset, currency, prices);
    if (marketQuote && getConversion(marketQuote.currency)) {
      return marketQuote;
    }
    return manualPrice && { ...manualPrice, changePct: null, isManual: true };
  }

  function computeCost({ amount, buyPrice }: Holding): Big | null {
    const conversion = buyPrice && getConversion(buyPrice.currency);
    return conversion && convertAmount(new Big(amount).times(buyPrice.price), conversion.rate);
  }

  return holding => {
    const quote = findQuote(holding);
    const conversion = quote && getConversion(quote.currency);
    if (!conversion) {
      return { ...UNPRICED, holding, tickers: [] };
    }
    const value = convertAmount(new Big(holding.amount).times(quote.price), conversion.rate);
    const cost = computeCost(holding);
    return {
      holding,
      value,
      pnl: cost && value.minus(cost),
      changeRatio: computeChangeRatio(quote, conversion.rate),
      isManuallyPriced: quote.isManual ?? false,
      tickers: quote.ticker ? [quote.ticker, ...conversion.tickers] : conversion.tickers,
    };
  };
}
