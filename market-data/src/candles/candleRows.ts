import type { Candle } from '../candle';
import { isWireRow, parseDecimal, parsePrice } from '../http/wireValues';
import { MarketSourceError } from '../MarketSourceError';

/** The array index or object key of each candle field in an exchange's row. */
type CandleColumns = Record<keyof Candle, number | string>;

export const OHLCV_COLUMNS = { openTime: 0, open: 1, high: 2, low: 3, close: 4, volume: 5 };

/** Drops a row without a time and four positive prices, and throws when that is every row. */
export function readCandles(rows: unknown[], columns: CandleColumns, timeUnitMs = 1): Candle[] {
  const candles: Candle[] = [];
  for (const row of rows.filter(isWireRow)) {
    const time = parseDecimal(row[columns.openTime]);
    const open = parsePrice(row[columns.open]);
    const high = parsePrice(row[columns.high]);
    const low = parsePrice(row[columns.low]);
    const close = parsePrice(row[columns.close]);
    if (time !== null && open !== null && high !== null && low !== null && close !== null) {
      const volume = parseDecimal(row[columns.volume]) ?? 0;
      candles.push({ openTime: time * timeUnitMs, open, high, low, close, volume });
    }
  }
  if (rows.length > 0 && candles.length === 0) {
    throw new MarketSourceError('invalidResponse', `All ${rows.length} candle rows are malformed`);
  }
  return candles;
}
