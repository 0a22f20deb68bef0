import {
  exchangeIdSchema,
  extractPairRef,
  getPairId,
  SECOND_MS,
  type ExchangeId,
  type MarketSourceErrorKind,
  type PairRef,
} from '@goldwick/market-data';
import { z } from 'zod';
import type { AppThunk, RootState } from '../../store/types';
import { getErrorKind } from '../refresh/callExchange';
import { loadSymbols } from '../refresh/symbolLists';

/** First any cached list, then a new one, because a token may have been listed since. */
const SYMBOL_LIST_MAX_AGES_MS = [Infinity, SECOND_MS];

const chartLinkSchema = z.object({ exchange: exchangeIdSchema, symbol: z.string().min(1).max(64) });
type ChartLink = z.infer<typeof chartLinkSchema>;

export type ChartLinkFailure =
  | { status: 'unknown' }
  | { status: 'failed'; exchange: ExchangeId; errorKind: MarketSourceErrorKind };

type ChartLinkResult = { status: 'resolved'; pair: PairRef } | ChartLinkFailure;

/** Also finds a delisted or newly listed pair, which the cached symbol list lacks. */
function selectKnownPair(state: RootState, link: ChartLink): PairRef | undefined {
  const pairId = getPairId(link);
  const savedPairs = [
    ...state.watchlist,
    ...state.listings.feed,
    ...state.alerts.map(alert => alert.pair),
  ];
  return state.prices.tickersById[pairId] ?? savedPairs.find(pair => getPairId(pair) === pairId);
}

/** Finds the pair that the untrusted `routeParams` name. Never rejects. */
export function resolveChartLink(routeParams: unknown): AppThunk<Promise<ChartLinkResult>> {
  return async (dispatch, getState) => {
    const { data: link } = chartLinkSchema.safeParse(routeParams);
    if (!link) {
      return { status: 'unknown' };
    }
    const knownPair = selectKnownPair(getState(), link);
    if (knownPair) {
      return { status: 'resolved', pair: extractPairRef(knownPair) };
    }
    const { exchange } = link;
    try {
      for (const maxAgeMs of SYMBOL_LIST_MAX_AGES_MS) {
        const symbols = await dispatch(loadSymbols(exchange, { maxAgeMs, isManual: true }));
        const symbolInfo = symbols.find(({ symbol }) => symbol === link.symbol);
        if (symbolInfo) {
          return { status: 'resolved', pair: extractPairRef({ ...symbolInfo, exchange }) };
        }
      }
      return { status: 'unknown' };
    } catch (error) {
      return { status: 'failed', exchange, errorKind: getErrorKind(error) };
    }
  };
}
