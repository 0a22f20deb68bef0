import type Big from 'big.js';
import { z } from 'zod';
import { MAX_DECIMAL_INPUT_LENGTH, parseDecimalInput } from '../domain/numbers/parseDecimalInput';
import type { Localization } from './localization';

const NEGATIVE_PREFIX = /^\s*[-−]/;

function describeParseFailure(text: string, { t, formatter }: Localization): string {
  if (text.trim() === '') {
    return t('common.number.empty');
  }
  if (NEGATIVE_PREFIX.test(text)) {
    return t('common.number.negative');
  }
  if (text.trim().length > MAX_DECIMAL_INPUT_LENGTH) {
    return t('common.number.tooLong');
  }
  return t('common.number.invalid', { example: formatter.formatExact('1234.5') });
}

/** Parses a form field's text. Each issue's message is ready to show beside the field. */
export function buildDecimalFieldSchema(localization: Localization): z.ZodType<Big, string> {
  return z.string().transform((text, context) => {
    const value = parseDecimalInput(text, localization.formatter.locale);
    if (value === null) {
      context.addIssue(describeParseFailure(text, localization));
      return z.NEVER;
    }
    return value;
  });
}

export function buildPositiveDecimalFieldSchema(
  localization: Localization,
): z.ZodType<Big, string> {
  return buildDecimalFieldSchema(localization).refine(value => value.gt(0), {
    error: localization.t('common.number.zero'),
  });
}
