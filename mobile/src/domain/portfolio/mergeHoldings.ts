import Big from 'big.js';
import type { Asset, Holding, UnitPrice } from './holding';

const AVERAGE_PRICE_DIGIT_COUNT = 12;
/** Above the spread of one coin between two exchanges. */
const MAX_PRICE_RATIO = 1.25;

/** Only `averaged` gives the merged holding a buy price. */
type MergeOutcome = 'averaged' | 'noPrices' | 'missingPrice' | 'differentCurrencies';

function getExchange(asset: Asset): string | null {
  return asset.kind === 'market' ? asset.pair.exchange : null;
}

/** Exchanges reuse a symbol for different coins, which only their prices distinguish. */
export function canBeSameCoin(firstPrice: number | null, secondPrice: number | null): boolean {
  if (firstPrice === null || secondPrice === null) {
    return true;
  }
  return Math.max(firstPrice, secondPrice) <= MAX_PRICE_RATIO * Math.min(firstPrice, secondPrice);
}

/** Returns a holding of the same coin, preferring one on the same exchange. */
export function findMergeTarget(holdings: readonly Holding[], asset: Asset): Holding | undefined {
  const matches = holdings.filter(
    ({ asset: { kind, coin } }) =>
      kind === asset.kind && coin.toUpperCase() === asset.coin.toUpperCase(),
  );
  return matches.find(match => getExchange(match.asset) === getExchange(asset)) ?? matches[0];
}

function mergeBuyPrices(
  first: Holding,
  second: Holding,
): { outcome: MergeOutcome; buyPrice: UnitPrice | null } {
  if (!first.buyPrice || !second.buyPrice) {
    return {
      outcome: first.buyPrice || second.buyPrice ? 'missingPrice' : 'noPrices',
      buyPrice: null,
    };
  }
  // An average across currencies would need the rate on the day of the purchase, which is unknown.
  if (first.buyPrice.currency !== second.buyPrice.currency) {
    return { outcome: 'differentCurrencies', buyPrice: null };
  }
  const price = new Big(first.amount)
    .times(first.buyPrice.price)
    .plus(new Big(second.amount).times(second.buyPrice.price))
    .div(new Big(first.amount).plus(second.amount))
    .prec(AVERAGE_PRICE_DIGIT_COUNT)
    .toFixed();
  return { outcome: 'averaged', buyPrice: { price, currency: first.buyPrice.currency } };
}

/** The merged holding keeps the id and the price source of `target`. */
export function mergeHoldings(
  target: Holding,
  addition: Holding,
): { outcome: MergeOutcome; holding: Holding } {
  const { outcome, buyPrice } = mergeBuyPrices(target, addition);
  const holding = {
    ...target,
    amount: new Big(target.amount).plus(addition.amount).toFixed(),
    buyPrice,
    manualPrice: addition.manualPrice ?? target.manualPrice,
    updatedAt: addition.updatedAt,
  };
  return { outcome, holding };
}
