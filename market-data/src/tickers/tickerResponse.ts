import type { ResponseTimes } from '../http/ExchangeClient';
import { isWireRow, type WireRow } from '../http/wireValues';
import type { Pair, SymbolInfo } from '../pair';

/** The `unknown` fields are wire values, which `readTickerResponse` validates. */
export type WireTicker = {
  lastPrice: unknown;
  high24h: unknown;
  low24h: unknown;
  quoteVolume24h: unknown;
  change24hPct: number | null;
  /** Default: `rolling24h`. */
  changeBasis?: Pair['changeBasis'];
};

type TickerLookup = WireTicker | 'notTrading' | 'absent' | 'malformed';

export type TickerResponse = ResponseTimes & {
  rowCount: number;
  findTicker(symbolInfo: SymbolInfo): TickerLookup;
};

export type TickerFormat = {
  idField: string;
  /** The ids that a symbol's row may have, in order of preference. Default: its `symbol`. */
  listRowIds?(symbolInfo: SymbolInfo): string[];
  convertRow(row: WireRow): TickerLookup;
};

/** Indexes `rows` by id. A row is converted only when it is looked up, since most never are. */
export function buildTickerResponse(
  rows: unknown[],
  { updatedAt, exchangeTime }: ResponseTimes,
  format: TickerFormat,
): TickerResponse {
  const rowsById = new Map<unknown, WireRow>();
  let hasUnidentifiedRow = false;
  for (const row of rows) {
    if (isWireRow(row) && typeof row[format.idField] === 'string') {
      rowsById.set(row[format.idField], row);
    } else {
      hasUnidentifiedRow = true;
    }
  }

  function findTicker(symbolInfo: SymbolInfo): TickerLookup {
    const rowIds = format.listRowIds?.(symbolInfo) ?? [symbolInfo.symbol];
    const row = rowsById.get(rowIds.find(id => rowsById.has(id)));
    if (row) {
      return format.convertRow(row);
    }
    // A row without an id may be this symbol's, so absence then proves no delisting.
    return hasUnidentifiedRow ? 'malformed' : 'absent';
  }

  return { updatedAt, exchangeTime, rowCount: rowsById.size, findTicker };
}
