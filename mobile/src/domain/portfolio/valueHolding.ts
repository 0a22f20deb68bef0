import { getPairId, type Pair } from '@goldwick/market-data';
import Big from 'big.js';
import { getConversionRate, type ConversionData } from '../prices/conversion';
import type { Asset, Holding } from './holding';

/** The digits of a floating-point product that are free of rounding noise. */
const CONVERTED_PRICE_DIGIT_COUNT = 14;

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

type Conversion = { factor: number; changeRatio: number; tickers: Pair[] };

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
    factor: rate.numerator.toNumber() / rate.denominator.toNumber(),
    changeRatio: rate.changeRatio,
    tickers: assets.flatMap(asset => data.referenceTickers[asset] ?? []),
  };
}

/** Converts `price` in floating point, because a big.js conversion per holding is too slow to poll. */
function computeValue(amount: string, price: Quote['price'], { factor }: Conversion): Big {
  const convertedPrice =
    factor === 1 ? price : (Number(price) * factor).toPrecision(CONVERTED_PRICE_DIGIT_COUNT);
  return new Big(amount).times(convertedPrice);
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
    return conversion && computeValue(amount, buyPrice.price, conversion);
  }

  return holding => {
    const quote = findQuote(holding);
    const conversion = quote && getConversion(quote.currency);
    if (!conversion) {
      return { ...UNPRICED, holding, tickers: [] };
    }
    const value = computeValue(holding.amount, quote.price, conversion);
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
