import { z } from 'zod';

const MAX_PRICE_DECIMALS = 20;

export type WireRow = Record<string, unknown>;

export function isWireRow(value: unknown): value is WireRow {
  return typeof value === 'object' && value !== null;
}

/** Returns null for `""` and null, which `Number` would convert to 0. */
export function parseDecimal(value: unknown): number | null {
  const isNumeric = typeof value === 'number' || (typeof value === 'string' && value.trim() !== '');
  const number = isNumeric ? Number(value) : NaN;
  return Number.isFinite(number) ? number : null;
}

export function parsePrice(value: unknown): number | null {
  const price = parseDecimal(value);
  return price !== null && price > 0 ? price : null;
}

/** Converts a fraction such as `"0.0315"` to percent. */
export function parseFractionAsPct(value: unknown): number | null {
  const fraction = parseDecimal(value);
  return fraction === null ? null : fraction * 100;
}

export function computeChangePct(openValue: unknown, lastValue: unknown): number | null {
  const openPrice = parsePrice(openValue);
  const lastPrice = parsePrice(lastValue);
  return openPrice && lastPrice ? ((lastPrice - openPrice) * 100) / openPrice : null;
}

/** Returns 2 for 0.01, and 0 for 10. */
export function countTickDecimals(tickSize: number): number {
  const [mantissa = '', exponent] = tickSize.toExponential().split('e');
  const mantissaDecimals = mantissa.split('.')[1]?.length ?? 0;
  return Math.min(Math.max(mantissaDecimals - Number(exponent), 0), MAX_PRICE_DECIMALS);
}

/** A field for `parseDecimal` or `parsePrice`: an unusable value does not invalidate its row. */
export const numericFieldSchema = z.unknown().optional();
/** Rows are validated one by one, so that a malformed row does not invalidate its response. */
export const rowsSchema = z.custom<unknown[]>(Array.isArray);
