import type { ExchangeId } from './exchange';
import type { SymbolInfo } from './pair';

/** Returns the dollar quotes, starting with the one that has the deepest books on `exchange`. */
export function listDollarQuotes(exchange: ExchangeId): string[] {
  const hasUsdBooks = exchange === 'coinbase' || exchange === 'kraken';
  return hasUsdBooks ? ['USD', 'USDT', 'USDC'] : ['USDT', 'USDC', 'USD'];
}

export function findDollarSymbol(
  exchange: ExchangeId,
  symbols: SymbolInfo[],
  base: string,
): SymbolInfo | undefined {
  const candidates = symbols.filter(symbolInfo => symbolInfo.base === base);
  return listDollarQuotes(exchange)
    .map(quote => candidates.find(symbolInfo => symbolInfo.quote === quote))
    .find(symbolInfo => symbolInfo !== undefined);
}
