import type { TickerResult } from '../MarketSource';
import { hasErrorKind } from '../MarketSourceError';
import type { SymbolInfo } from '../pair';

export function buildUnavailableResult(symbols: SymbolInfo[]): TickerResult {
  return { pairs: [], unavailableSymbols: symbols.map(({ symbol }) => symbol) };
}

export function mergeResults(results: TickerResult[]): TickerResult {
  return {
    pairs: results.flatMap(result => result.pairs),
    unavailableSymbols: results.flatMap(result => result.unavailableSymbols),
  };
}

/**
 * Merges the requests that succeeded. A failure rejects only when no price arrived, or when it is
 * a rate limit, whose `retryAt` the caller must receive.
 */
export async function mergeRequests(requests: Promise<TickerResult>[]): Promise<TickerResult> {
  const outcomes = await Promise.allSettled(requests);
  const errors: unknown[] = outcomes.flatMap(outcome =>
    outcome.status === 'rejected' ? [outcome.reason] : [],
  );
  const result = mergeResults(
    outcomes.flatMap(outcome => (outcome.status === 'fulfilled' ? [outcome.value] : [])),
  );
  const rateLimitError = errors.find(error => hasErrorKind(error, 'rateLimited'));
  if (rateLimitError) {
    throw rateLimitError;
  }
  if (errors.length > 0 && result.pairs.length === 0) {
    throw errors[0];
  }
  return result;
}
