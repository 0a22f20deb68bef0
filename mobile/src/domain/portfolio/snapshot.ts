import type { Pair } from '@goldwick/market-data';
import type Big from 'big.js';
import { lightFormat } from 'date-fns/lightFormat';
import { z } from 'zod';
import { BASE_CURRENCIES, baseCurrencySchema } from '../baseCurrency';
import { convertAmount, getConversionRate, type ConversionData } from '../prices/conversion';
import { MAX_HOLDING_COUNT } from './holding';
import type { PortfolioValuation } from './valuePortfolio';

export const SNAPSHOT_CURRENCY = 'USD';
const SIGNIFICANT_DIGIT_COUNT = 12;

export const snapshotSchema = z.object({
  /** The local day. */
  date: z.iso.date(),
  valueUsd: z.number().nonnegative(),
  pnlUsd: z.number().nullable(),
  /** The number of holdings whose price was unknown or stale; 0 in a complete snapshot. */
  missingPriceCount: z.number().int().min(0).max(MAX_HOLDING_COUNT),
  /** The USD price of each base currency whose rate was known. */
  usdRates: z.partialRecord(baseCurrencySchema, z.number().positive()),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

type StalenessPredicate = (ticker: Pair) => boolean;

export function formatSnapshotDate(time: number | Date): string {
  return lightFormat(time, 'yyyy-MM-dd');
}

function roundAmount(amount: Big): number {
  return amount.prec(SIGNIFICANT_DIGIT_COUNT).toNumber();
}

function buildUsdRates(data: ConversionData, isStale: StalenessPredicate): Snapshot['usdRates'] {
  const usdRates: Snapshot['usdRates'] = {};
  for (const currency of BASE_CURRENCIES) {
    const rate = getConversionRate(currency, SNAPSHOT_CURRENCY, data);
    const ticker = data.referenceTickers[currency];
    if (rate && !(ticker && isStale(ticker))) {
      usdRates[currency] = roundAmount(convertAmount(1, rate));
    }
  }
  return usdRates;
}

/**
 * `valuation` must be in `SNAPSHOT_CURRENCY`. Returns null when nothing has a price or every ticker
 * is stale, so that a day offline does not repeat the figures of an earlier day.
 */
export function buildSnapshot(
  { holdings, totalValue, totalPnl, tickers }: PortfolioValuation,
  conversionData: ConversionData,
  { now, isStale }: { now: number; isStale: StalenessPredicate },
): Snapshot | null {
  if (totalValue === null || (tickers.length > 0 && tickers.every(isStale))) {
    return null;
  }
  return {
    date: formatSnapshotDate(now),
    valueUsd: roundAmount(totalValue),
    pnlUsd: totalPnl && roundAmount(totalPnl),
    missingPriceCount: holdings.filter(item => !item.value || item.tickers.some(isStale)).length,
    usdRates: buildUsdRates(conversionData, isStale),
  };
}

/** Returns `saved` when `live` lacks more prices. A rate that `live` lacks keeps its saved value. */
export function mergeSnapshots(saved: Snapshot, live: Snapshot): Snapshot {
  if (live.missingPriceCount > saved.missingPriceCount) {
    return saved;
  }
  return { ...live, usdRates: { ...saved.usdRates, ...live.usdRates } };
}

export function isMoreComplete(candidate: Snapshot, saved: Snapshot): boolean {
  const hasNewRate = Object.keys(candidate.usdRates).some(code => !(code in saved.usdRates));
  return hasNewRate || candidate.missingPriceCount < saved.missingPriceCount;
}
