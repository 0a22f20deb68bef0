import type { Pair } from '@goldwick/market-data';
import Big from 'big.js';
import type { BaseCurrency } from '../baseCurrency';
import type { Holding } from './holding';
import { createHoldingValuator, type HoldingValuation, type PortfolioPrices } from './valueHolding';

/** Exchanges report changes as floating-point percentages; rounding removes their noise. */
const CHANGE_DECIMALS = 10;

/** Amounts are in `currency`. A figure that cannot be computed is null. */
export type PortfolioValuation = {
  currency: BaseCurrency;
  /** Largest value first, then the holdings without a price. */
  holdings: HoldingValuation[];
  totalValue: Big | null;
  /** Covers the holdings that have a buy price. */
  totalPnl: Big | null;
  change24h: Big | null;
  change24hPct: number | null;
  unpricedCount: number;
  /** The distinct tickers that `totalValue` rests on. */
  tickers: Pair[];
};

type WeightedHolding = { valuation: HoldingValuation; value: number };

function sumKnownAmounts(amounts: (Big | null)[]): Big | null {
  const knownAmounts = amounts.filter(amount => amount !== null);
  return knownAmounts.length > 0 ? knownAmounts.reduce((sum, amount) => sum.plus(amount)) : null;
}

/** A holding without a known change counts as unchanged. */
function computeChange(
  holdings: WeightedHolding[],
): Pick<PortfolioValuation, 'change24h' | 'change24hPct'> {
  let currentTotal = 0;
  let previousTotal = 0;
  for (const { valuation, value } of holdings) {
    currentTotal += value;
    previousTotal += value / (valuation.changeRatio ?? 1);
  }
  const hasKnownChange = holdings.some(({ valuation }) => valuation.changeRatio !== null);
  if (!hasKnownChange || !Number.isFinite(currentTotal / previousTotal)) {
    return { change24h: null, change24hPct: null };
  }
  const change24h = new Big(currentTotal - previousTotal).round(CHANGE_DECIMALS);
  return { change24h, change24hPct: (100 * change24h.toNumber()) / previousTotal };
}

/** The one valuation behind the Portfolio screen, both widgets and the snapshots. */
export function valuePortfolio(
  holdings: readonly Holding[],
  prices: PortfolioPrices,
  currency: BaseCurrency,
): PortfolioValuation {
  const valuations = holdings.map(createHoldingValuator(currency, prices));
  const unpricedHoldings = valuations.filter(({ value }) => value === null);
  const pricedHoldings = valuations
    .flatMap(valuation => (valuation.value ? { valuation, value: valuation.value.toNumber() } : []))
    .sort((first, second) => second.value - first.value);
  return {
    currency,
    holdings: [...pricedHoldings.map(({ valuation }) => valuation), ...unpricedHoldings],
    totalValue: sumKnownAmounts(valuations.map(({ value }) => value)),
    totalPnl: sumKnownAmounts(valuations.map(({ pnl }) => pnl)),
    ...computeChange(pricedHoldings),
    unpricedCount: unpricedHoldings.length,
    tickers: [...new Set(valuations.flatMap(({ tickers }) => tickers))],
  };
}
