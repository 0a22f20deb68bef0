/** Only `fetchCandles` rejects with `unknownSymbol`; `fetchTickers` reports `unavailableSymbols`. */
export const MARKET_SOURCE_ERROR_KINDS = [
  'network',
  'timeout',
  'rateLimited',
  'regionBlocked',
  'invalidResponse',
  'server',
  'unknownSymbol',
] as const;
export type MarketSourceErrorKind = (typeof MARKET_SOURCE_ERROR_KINDS)[number];

export class MarketSourceError extends Error {
  readonly kind: MarketSourceErrorKind;
  /** For `rateLimited`: the local-clock time before which no request may be sent. */
  readonly retryAt: number | null;

  constructor(kind: MarketSourceErrorKind, message: string, retryAt: number | null = null) {
    super(message);
    this.name = 'MarketSourceError';
    this.kind = kind;
    this.retryAt = retryAt;
  }
}

export function hasErrorKind(error: unknown, kind: MarketSourceErrorKind): boolean {
  return error instanceof MarketSourceError && error.kind === kind;
}
