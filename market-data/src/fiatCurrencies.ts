/** The fiat currencies that `/fx` serves. Other codes in an exchange's data are treated as coins. */
// prettier-ignore
export const FIAT_CURRENCIES = [
  'USD', 'EUR', 'GBP', 'JPY', 'CNY', 'KRW', 'CHF', 'CAD', 'AUD', 'BRL', 'TRY', 'RUB',
  'INR', 'MXN', 'ARS', 'AED', 'CLP', 'COP', 'CZK', 'DKK', 'HKD', 'HUF', 'IDR', 'ILS',
  'NGN', 'NOK', 'NZD', 'PHP', 'PLN', 'SEK', 'SGD', 'THB', 'TWD', 'UAH', 'VND', 'ZAR',
] as const;
export type FiatCurrency = (typeof FIAT_CURRENCIES)[number];

const FIAT_CURRENCY_SET = new Set<string>(FIAT_CURRENCIES);

export function isFiatCurrency(code: string): code is FiatCurrency {
  return FIAT_CURRENCY_SET.has(code);
}
