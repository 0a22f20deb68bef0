import { z } from 'zod';
import type { Candle } from '../candle';
import { parseDecimal, parsePrice } from '../http/wireValues';

/** The array index or object key of each candle field in an exchange's row. */
type CandleColumns = Record<keyof Candle, number | string>;

export const OHLCV_COLUMNS = { openTime: 0, open: 1, high: 2, low: 3, close: 4, volume: 5 };

/** Returns a schema that rejects a row without a time or with a price that is not positive. */
export function buildCandleRowSchema(columns: CandleColumns, timeUnitMs = 1): z.ZodType<Candle> {
  return z
    .custom<Record<number | string, unknown>>(row => typeof row === 'object' && row !== null)
    .transform((row, context) => {
      const time = parseDecimal(row[columns.openTime]);
      const open = parsePrice(row[columns.open]);
      const high = parsePrice(row[columns.high]);
      const low = parsePrice(row[columns.low]);
      const close = parsePrice(row[columns.close]);
      if (time === null || open === null || high === null || low === null || close === null) {
        context.addIssue('A candle row requires a time and four positive prices');
        return z.NEVER;
      }
      const volume = parseDecimal(row[columns.volume]) ?? 0;
      return { openTime: time * timeUnitMs, open, high, low, close, volume };
    });
}
