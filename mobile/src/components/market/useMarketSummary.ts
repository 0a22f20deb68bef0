import type { ExchangeId, MarketSourceErrorKind } from '@goldwick/market-data';
import type { MarketSummary } from '../../domain/market/marketSummary';
import { isExpired } from '../../domain/prices/staleness';
import { selectDashboardExchange } from '../../store/market/selectors';
import { useAppSelector } from '../hooks/storeHooks';
import { useClockValue } from '../hooks/useNow';

type MarketSummaryView = {
  exchange: ExchangeId;
  summary: MarketSummary | null;
  errorKind: MarketSourceErrorKind | null;
  isStale: boolean;
};

export function useMarketSummary(): MarketSummaryView {
  const exchange = useAppSelector(selectDashboardExchange);
  const summaryState = useAppSelector(state => state.dashboard.summaries[exchange]);
  // The summary is requested once a minute, so another request often finds a failure first.
  const exchangeErrorKind = useAppSelector(state => state.exchangeStatus[exchange].failure?.kind);
  const { summary } = summaryState;
  const errorKind = summaryState.errorKind ?? exchangeErrorKind ?? null;
  const isStale = useClockValue(
    now => summary !== null && (errorKind !== null || isExpired(summary.updatedAt, now)),
  );
  return { exchange, summary, errorKind, isStale };
}
