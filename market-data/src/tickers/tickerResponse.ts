import type { z } from 'zod';
import type { ResponseTimes } from '../http/ExchangeClient';
import type { Pair, SymbolInfo } from '../pair';

export type Ticker = Pick<Pair, 'change24hPct' | 'high24h' | 'low24h' | 'quoteVolume24h'> & {
  lastPrice: number | null;
  /** Default: `rolling24h`. */
  changeBasis?: Pair['changeBasis'];
};

export type TickerLookup = Ticker | 'notTrading' | 'absent' | 'malformed';

export type TickerResponse = ResponseTimes & {
  rowCount: number;
  findTicker(symbolInfo: SymbolInfo): TickerLookup;
};

export type TickerFormat<Row> = {
  idField: string;
  /** The ids that a symbol's row may have, in order of preference. Default: its `symbol`. */
  listRowIds?(symbolInfo: SymbolInfo): string[];
  rowSchema: z.ZodType<Row>;
  convertRow(row: Row): Ticker | 'notTrading';
};

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Indexes `rows` by id. A row is validated only when it is looked up, since most never are. */
export function buildTickerResponse<Row>(
  rows: unknown[],
  { updatedAt, exchangeTime }: ResponseTimes,
  format: TickerFormat<Row>,
): TickerResponse {
  const rowsById = new Map<string, unknown>();
  let hasUnidentifiedRow = false;
  for (const row of rows) {
    const id = isRecord(row) ? row[format.idField] : undefined;
    if (typeof id === 'string') {
      rowsById.set(id, row);
    } else {
      hasUnidentifiedRow = true;
    }
  }

  function findTicker(symbolInfo: SymbolInfo): TickerLookup {
    const rowIds = format.listRowIds?.(symbolInfo) ?? [symbolInfo.symbol];
    const rowId = rowIds.find(id => rowsById.has(id));
    if (rowId === undefined) {
      // A row without an id may be this symbol's, so absence then proves no delisting.
      return hasUnidentifiedRow ? 'malformed' : 'absent';
    }
    const result = format.rowSchema.safeParse(rowsById.get(rowId));
    return result.success ? format.convertRow(result.data) : 'malformed';
  }

  return { updatedAt, exchangeTime, rowCount: rowsById.size, findTicker };
}
