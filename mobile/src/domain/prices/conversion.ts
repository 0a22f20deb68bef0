import { isFiatCurrency, type FxResponse, type Pair } from '@goldwick/market-data';
import Big, { type BigSource } from 'big.js';

const STABLECOINS = ['USDT', 'USDC'];
const PAR_TOLERANCE = 0.005;
const ONE = new Big(1);

export type ConversionData = {
  /** Rates per one USD. */
  fx: FxResponse | null;
  /** A dollar-quoted ticker for each coin that can be converted, keyed by its base asset. */
  referenceTickers: Record<string, Pair>;
};

/** A fraction, so that a conversion rounds once and reverses exactly. */
export type ConversionRate = {
  numerator: Big;
  denominator: Big;
  /** The rate now divided by the rate 24 hours ago. Fiat rates count as unchanged. */
  changeRatio: number;
  /** The time of the oldest input; null for a constant rate. */
  updatedAt: number | null;
};

const PAR_RATE: ConversionRate = {
  numerator: ONE,
  denominator: ONE,
  changeRatio: 1,
  updatedAt: null,
};

/** True for an asset that is converted with a ticker, and not with `/fx`. */
export function requiresReferenceTicker(asset: string): boolean {
  return !isFiatCurrency(asset) && !STABLECOINS.includes(asset);
}

/** Returns the USD price of `stablecoin` when it is more than 0.5% from par, and otherwise null. */
export function getDepeggedUsdPrice(stablecoin: string, fx: FxResponse | null): number | null {
  const usdPrice = 1 / (fx?.rates[stablecoin] ?? 1);
  return Math.abs(usdPrice - 1) > PAR_TOLERANCE + Number.EPSILON ? usdPrice : null;
}

function multiplyRates(first: ConversionRate, second: ConversionRate): ConversionRate {
  const times = [first.updatedAt, second.updatedAt].filter(time => time !== null);
  return {
    numerator: first.numerator.times(second.numerator),
    denominator: first.denominator.times(second.denominator),
    changeRatio: first.changeRatio * second.changeRatio,
    updatedAt: times.length > 0 ? Math.min(...times) : null,
  };
}

export function invertRate(rate: ConversionRate): ConversionRate {
  return {
    numerator: rate.denominator,
    denominator: rate.numerator,
    changeRatio: 1 / rate.changeRatio,
    updatedAt: rate.updatedAt,
  };
}

/** Returns the rate from the base of `ticker` to its quote. */
function getTickerRate(ticker: Pair): ConversionRate {
  return {
    numerator: new Big(ticker.lastPrice),
    denominator: ONE,
    changeRatio: 1 + (ticker.change24hPct ?? 0) / 100,
    updatedAt: ticker.updatedAt,
  };
}

function getFxUsdRate(currency: string, fx: FxResponse | null): ConversionRate | null {
  const isAtPar = STABLECOINS.includes(currency) && getDepeggedUsdPrice(currency, fx) === null;
  if (currency === 'USD' || isAtPar) {
    return PAR_RATE;
  }
  const unitsPerUsd = fx?.rates[currency];
  if (!fx || unitsPerUsd === undefined) {
    return null;
  }
  return { ...PAR_RATE, denominator: new Big(unitsPerUsd), updatedAt: Date.parse(fx.updatedAt) };
}

function getUsdRate(asset: string, data: ConversionData): ConversionRate | null {
  if (!requiresReferenceTicker(asset)) {
    return getFxUsdRate(asset, data.fx);
  }
  const ticker = data.referenceTickers[asset];
  const quoteRate = ticker && getFxUsdRate(ticker.quote, data.fx);
  return quoteRate ? multiplyRates(getTickerRate(ticker), quoteRate) : null;
}

/** Returns null when the rate of either asset is unknown. */
export function getConversionRate(
  fromAsset: string,
  toAsset: string,
  data: ConversionData,
): ConversionRate | null {
  if (fromAsset === toAsset) {
    return PAR_RATE;
  }
  const fromRate = getUsdRate(fromAsset, data);
  const toRate = getUsdRate(toAsset, data);
  return fromRate && toRate && multiplyRates(fromRate, invertRate(toRate));
}

export function convertAmount(amount: BigSource, rate: ConversionRate): Big {
  const product = rate.numerator.times(amount);
  // Division dominates big.js time, and most conversions have none to do.
  return rate.denominator.eq(ONE) ? product : product.div(rate.denominator);
}

/** Returns the 24h change of a price after conversion, using the rate at both ends. */
export function convertChangePct(changePct: number, rate: ConversionRate): number {
  return ((1 + changePct / 100) * rate.changeRatio - 1) * 100;
}
