import type { TickerResult } from '../MarketSource';
import type { Pair } from '../pair';

/**
 * Withholds the frozen price of a symbol that the last symbol list marked as not trading. Symbol
 * lists are fetched rarely, so a change of that price also counts as proof that trading resumed.
 */
export class HaltedSymbolFilter {
  /** The value is null until the symbol's first ticker arrives. */
  private frozenPrices = new Map<string, number | null>();

  setHaltedSymbols(symbols: string[]): void {
    this.frozenPrices = new Map(symbols.map(symbol => [symbol, null]));
  }

  filterResult({ pairs, unavailableSymbols }: TickerResult): TickerResult {
    pairs.forEach(pair => this.recordPrice(pair));
    const haltedPairs = pairs.filter(({ symbol }) => this.frozenPrices.has(symbol));
    return {
      pairs: pairs.filter(({ symbol }) => !this.frozenPrices.has(symbol)),
      unavailableSymbols: [...unavailableSymbols, ...haltedPairs.map(({ symbol }) => symbol)],
    };
  }

  private recordPrice({ symbol, lastPrice }: Pair): void {
    const frozenPrice = this.frozenPrices.get(symbol);
    if (frozenPrice === null) {
      this.frozenPrices.set(symbol, lastPrice);
    } else if (frozenPrice !== lastPrice) {
      this.frozenPrices.delete(symbol);
    }
  }
}
