import { z } from 'zod';

/** A non-negative decimal without an exponent, as `Big.toFixed()` returns it. */
export const decimalStringSchema = z
  .string()
  .max(160)
  .regex(/^\d+(\.\d+)?$/);

export const positiveDecimalStringSchema = decimalStringSchema.regex(/[1-9]/);
