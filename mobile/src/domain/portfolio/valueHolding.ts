import { getPairId, type Pair } from '@goldwick/market-data';
import Big from 'big.js';
import { getConversionRate, type ConversionData } from '../prices/conversion';
import { convertPrecisely } from '../prices/convertPrecisely';
import type { Asset, Holding } from './holding';

/** The precision of the floating-point prices that a rate comes from. */
const FACTOR_DIGIT_COUNT = 16;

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

/** `factor` is the rate as one number, because a big.js division per holding dominates the time. */
type Conversion = { factor: Big; changeRatio: number; tickers: Pair[] };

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
  if (!rate) {
    return null;
  }
  const assets = from === to ? [] : [from, to];
  return {
    factor: convertPrecisely(new Big(1), rate).prec(FACTOR_DIGIT_COUNT),
    changeRatio: rate.changeRatio,
    tickers: assets.flatMap(asset => data.referenceTickers[asset] ?? []),
  };
}

function computeChangeRatio({ changePct }: Quote, conversion: Conversion): number | null {
  if (changePct === null) {
    return null;
  }
  const ratio = (1 + changePct / 100) * conversion.changeRatio;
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
    return conversion && new Big(amount).times(buyPrice.price).times(conversion.factor);
  }

  return holding => {
    const quote = findQuote(holding);
    const conversion = quote && getConversion(quote.currency);
    if (!conversion) {
      return { ...UNPRICED, holding, tickers: [] };
    }
    const value = new Big(holding.amount).times(quote.price).times(conversion.factor);
    const cost = computeCost(holding);
    return {
      holding,
      value,
      pnl: cost && value.minus(cost),
      changeRatio: computeChangeRatio(quote, conversion),
      isManuallyPriced: quote.isManual ?? false,
      tickers: quote.ticker ? [quote.ticker, ...conversion.tickers] : conversion.tickers,
    };
  };
}
