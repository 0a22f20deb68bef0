import type Big from 'big.js';
import { z } from 'zod';
import {
  priceCurrencySchema,
  type Holding,
  type PriceCurrency,
  type UnitPrice,
} from '../../domain/portfolio/holding';
import {
  buildDecimalFieldSchema,
  buildPositiveDecimalFieldSchema,
} from '../../i18n/decimalFieldSchema';
import type { Localization } from '../../i18n/localization';

const MAX_NAME_CODE_POINTS = 24;

export type HoldingFormInput = {
  /** Counts only for a custom asset. */
  name: string;
  amount: string;
  buyPrice: string;
  buyCurrency: PriceCurrency;
  manualPrice: string;
  manualCurrency: PriceCurrency;
};
export type HoldingFormOutput = Pick<Holding, 'amount' | 'buyPrice' | 'manualPrice'> & {
  name: string;
};

export function buildUnitPrice(price: Big | null, currency: PriceCurrency): UnitPrice | null {
  return price && { price: price.toFixed(), currency };
}

export function buildHoldingFormSchema(
  localization: Localization,
  isCustomAsset: boolean,
): z.ZodType<HoldingFormOutput, HoldingFormInput> {
  const { t } = localization;
  const nameSchema = z
    .string()
    .trim()
    .min(1, { error: t('portfolio.form.nameRequired') })
    .refine(name => [...name].length <= MAX_NAME_CODE_POINTS, {
      error: t('portfolio.form.nameTooLong', { max: MAX_NAME_CODE_POINTS }),
    });
  // Zero is a valid price: that of an airdrop, or of a worthless coin.
  const optionalPriceSchema = z
    .string()
    .transform(text => (text.trim() === '' ? null : text))
    .pipe(buildDecimalFieldSchema(localization).nullable());
  return z
    .object({
      name: isCustomAsset ? nameSchema : z.string(),
      amount: buildPositiveDecimalFieldSchema(localization),
      buyPrice: optionalPriceSchema,
      buyCurrency: priceCurrencySchema,
      manualPrice: optionalPriceSchema,
      manualCurrency: priceCurrencySchema,
    })
    .transform(fields => ({
      name: fields.name,
      amount: fields.amount.toFixed(),
      buyPrice: buildUnitPrice(fields.buyPrice, fields.buyCurrency),
      manualPrice: buildUnitPrice(fields.manualPrice, fields.manualCurrency),
    }));
}
