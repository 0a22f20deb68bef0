import Big from 'big.js';
import { MAX_AMOUNT, MAX_AMOUNT_DECIMALS } from '../../domain/calculator/amount';
import { buildDecimalFieldSchema } from '../../i18n/decimalFieldSchema';
import type { Localization } from '../../i18n/localization';

/** An empty field, or the first keystroke of `.5`. */
const BLANK_INPUT = /^\s*[.,]?\s*$/;

/** `amount` is null exactly when there is an `error`. */
export type AmountInput = { text: string; amount: Big | null; error?: string };

export function parseAmountInput(text: string, localization: Localization): AmountInput {
  if (BLANK_INPUT.test(text)) {
    return { text, amount: new Big(0) };
  }
  const { t, formatter } = localization;
  const { data, error } = buildDecimalFieldSchema(localization)
    .refine(amount => amount.lte(MAX_AMOUNT), {
      error: t('calculator.amountTooLarge', { max: formatter.formatExact(MAX_AMOUNT) }),
    })
    .refine(amount => amount.round(MAX_AMOUNT_DECIMALS).eq(amount), {
      error: t('calculator.tooManyDecimals', { max: MAX_AMOUNT_DECIMALS }),
    })
    .safeParse(text);
  return { text, amount: data ?? null, error: error?.issues[0]?.message };
}
