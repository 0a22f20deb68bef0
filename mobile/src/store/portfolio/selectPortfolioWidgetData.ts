import type { BaseCurrency } from '../../domain/baseCurrency';
import { buildAllocation } from '../../domain/portfolio/allocation';
import { FULL_LIST_INTERVAL_MS } from '../../domain/portfolio/refreshIntervals';
import { getWidgetMaxAgeMs } from '../../domain/prices/staleness';
import { allocationColors } from '../../theme/allocationColors';
import type { WidgetData, WidgetPortfolio } from '../../widgets/WidgetData';
import { selectPriceState } from '../core/selectors';
import type { RootState } from '../types';
import { selectValuation } from './selectors';

function selectWidgetPortfolio(state: RootState, currency: BaseCurrency | null): WidgetPortfolio {
  const valuation = selectValuation(state, currency);
  const { tickers } = valuation;
  return {
    currency: valuation.currency,
    totalValue: valuation.totalValue?.toFixed() ?? null,
    change24h: valuation.change24h?.toFixed() ?? null,
    change24hPct: valuation.change24hPct,
    totalPnl: valuation.totalPnl?.toFixed() ?? null,
    holdings: valuation.holdings.map(({ holding, value, changeRatio }) => ({
      coin: holding.asset.coin,
      amount: holding.amount,
      value: value?.toFixed() ?? null,
      change24hPct: changeRatio === null ? null : (changeRatio - 1) * 100,
    })),
    allocation: buildAllocation(valuation, allocationColors),
    unpricedCount: valuation.unpricedCount,
    updatedAt: tickers.length > 0 ? Math.min(...tickers.map(ticker => ticker.updatedAt)) : null,
    hasFetchFailed: tickers.some(ticker => selectPriceState(state, ticker).hasFetchFailed),
  };
}

/** A null `currency` is the base currency of the settings. */
export function selectPortfolioWidgetData(
  state: RootState,
  currency: BaseCurrency | null,
): Pick<WidgetData, 'portfolio' | 'maxAgeMs'> {
  // A total is stale after two of its own refresh intervals, which a full list lengthens.
  const isThrottled = state.holdingRefresh.fullListExchanges.length > 0;
  const throttledMaxAgeMs = isThrottled ? 2 * FULL_LIST_INTERVAL_MS : 0;
  return {
    portfolio: selectWidgetPortfolio(state, currency),
    maxAgeMs: Math.max(getWidgetMaxAgeMs(state.settings), throttledMaxAgeMs),
  };
}
