import type { ExchangeId, MarketSourceErrorKind, TickerResult } from '@goldwick/market-data';
import { createAction } from '@reduxjs/toolkit';

export const storeTickers = createAction<
  TickerResult & { exchange: ExchangeId; receivedAt: number }
>('tickers/store');

export const recordTickerFailure = createAction<{
  exchange: ExchangeId;
  kind: MarketSourceErrorKind;
  requestedAt: number;
  failedAt: number;
}>('tickers/recordFailure');
