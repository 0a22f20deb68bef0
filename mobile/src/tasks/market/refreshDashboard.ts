import {
  hasElapsed,
  listDollarQuotes,
  MarketSourceError,
  MINUTE_MS,
  SECOND_MS,
  type ExchangeId,
} from '@goldwick/market-data';
import { summarizeMarket, type MarketSummary } from '../../domain/market/marketSummary';
import { storeSentimentResult, updateSummaryState } from '../../store/market/dashboardSlice';
import type { AppThunk } from '../../store/types';
import { callExchange, getErrorKind } from '../refresh/callExchange';
import type { RefreshOptions } from '../refresh/PriceRequest';
import { loadSymbols } from '../refresh/symbolLists';

const SHARED_LIST_MAX_AGE_MS = 30 * SECOND_MS;

function fetchMarketSummary(
  exchange: ExchangeId,
  options: RefreshOptions,
): AppThunk<Promise<MarketSummary>> {
  return async dispatch => {
    const dollarQuotes = listDollarQuotes(exchange);
    const symbols = await dispatch(loadSymbols(exchange, options));
    const dollarSymbols = symbols.filter(
      ({ quote, isAlias }) => dollarQuotes.includes(quote) && !isAlias,
    );
    const maxFullListAgeMs = options.isManual ? 0 : SHARED_LIST_MAX_AGE_MS;
    const { pairs } = await dispatch(
      callExchange(
        exchange,
        source => source.fetchTickers(dollarSymbols, { maxFullListAgeMs }),
        options,
      ),
    );
    if (!pairs[0]) {
      throw new MarketSourceError(
        'invalidResponse',
        `${exchange} returned no dollar-quoted ticker`,
      );
    }
    return summarizeMarket(pairs, pairs[0].updatedAt);
  };
}

/** Requests the full ticker list at most once a minute, unless the refresh is manual. */
export function refreshMarketSummary(
  exchange: ExchangeId,
  options: RefreshOptions = {},
): AppThunk<Promise<void>> {
  return (dispatch, getState, { taskCoordinator }) =>
    taskCoordinator.runShared(`marketSummary:${exchange}`, async () => {
      const { requestedAt } = getState().dashboard.summaries[exchange];
      if (!options.isManual && !hasElapsed(requestedAt, MINUTE_MS, Date.now())) {
        return;
      }
      dispatch(updateSummaryState({ exchange, requestedAt: Date.now() }));
      try {
        const summary = await dispatch(fetchMarketSummary(exchange, options));
        dispatch(updateSummaryState({ exchange, summary, errorKind: null }));
      } catch (error) {
        dispatch(updateSummaryState({ exchange, errorKind: getErrorKind(error) }));
      }
    });
}

export function refreshSentiment(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { backendClient, taskCoordinator }) =>
    taskCoordinator.runShared('sentiment', async () => {
      const sentiment = await backendClient?.fetchSentiment().catch(() => null);
      dispatch(storeSentimentResult(sentiment ?? null));
    });
}
