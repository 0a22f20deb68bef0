import type { MarketSourceErrorKind } from '@goldwick/market-data';
import { isRateLimited, type ExchangeStatus } from '../prices/exchangeStatus';

/**
 * Returns why prices cannot be checked, or null. A rate limit that another request caused blocks
 * ticker requests without recording a failure.
 */
export function getExchangeProblem(
  status: ExchangeStatus,
  now: number,
): MarketSourceErrorKind | null {
  return isRateLimited(status, now) ? 'rateLimited' : (status.failure?.kind ?? null);
}
