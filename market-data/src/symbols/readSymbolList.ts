import { countTickDecimals, isWireRow, parsePrice, type WireRow } from '../http/wireValues';
import type { SymbolInfo } from '../pair';

/** The `unknown` fields are wire values, which `readSymbolList` validates. */
export type WireSymbol = {
  symbol: unknown;
  base: unknown;
  quote: unknown;
  tickSize: unknown;
  isTrading: boolean;
  isAlias?: boolean;
};

export type SymbolList = {
  tradingSymbols: SymbolInfo[];
  /** Listed but not trading. */
  haltedSymbols: string[];
};

function isName(value: unknown): value is string {
  return typeof value === 'string' && value !== '';
}

/** Drops malformed rows. Without a JIT, a schema per row would cost twice as much as `JSON.parse`. */
export function readSymbolList(
  rows: unknown[],
  convertRow: (row: WireRow) => WireSymbol,
): SymbolList {
  const tradingSymbols: SymbolInfo[] = [];
  const haltedSymbols: string[] = [];
  const decimalsByTickSize = new Map<number, number>();
  for (const row of rows.filter(isWireRow)) {
    const wireSymbol = convertRow(row);
    const { symbol, base, quote, isTrading, isAlias } = wireSymbol;
    const tickSize = parsePrice(wireSymbol.tickSize);
    if (!isName(symbol) || !isName(base) || !isName(quote) || tickSize === null) {
      continue;
    }
    if (!isTrading) {
      haltedSymbols.push(symbol);
      continue;
    }
    const priceDecimals = decimalsByTickSize.get(tickSize) ?? countTickDecimals(tickSize);
    decimalsByTickSize.set(tickSize, priceDecimals);
    const symbolInfo = { symbol, base, quote, priceDecimals };
    tradingSymbols.push(isAlias ? { ...symbolInfo, isAlias } : symbolInfo);
  }
  return { tradingSymbols, haltedSymbols };
}
