import {
  MarketSourceError,
  type ExchangeId,
  type MarketSource,
  type MarketSourceErrorKind,
} from '@goldwick/market-data';
import { isBackingOff, isRateLimited } from '../../domain/prices/exchangeStatus';
import { recordRateLimit } from '../../store/core/exchangeStatusSlice';
import type { AppThunk } from '../../store/types';
import type { RefreshOptions } from './PriceRequest';

/** The request was not sent. `kind` is that of the failure that started the wait. */
export class RequestSkippedError extends MarketSourceError {}

export function getErrorKind(error: unknown): MarketSourceErrorKind {
  return error instanceof MarketSourceError ? error.kind : 'invalidResponse';
}

/** Every exchange request goes through here, so that all of them honour backoff and rate limits. */
export function callExchange<Result>(
  exchange: ExchangeId,
  sendRequest: (source: MarketSource) => Promise<Result>,
  { isManual = false }: RefreshOptions = {},
): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { marketSources }) => {
    const status = getState().exchangeStatus[exchange];
    if (isRateLimited(status, Date.now())) {
      throw new RequestSkippedError('rateLimited', `${exchange} is rate limited`);
    }
    if (!isManual && status.failure && isBackingOff(status, Date.now())) {
      throw new RequestSkippedError(status.failure.kind, `${exchange} is in backoff`);
    }
    try {
      return await sendRequest(marketSources[exchange]);
    } catch (error) {
      if (error instanceof MarketSourceError && error.retryAt !== null) {
        dispatch(recordRateLimit({ exchange, limitedAt: Date.now(), retryAt: error.retryAt }));
      }
      throw error;
    }
  };
}
