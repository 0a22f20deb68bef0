import { EXCHANGE_NAMES, type ExchangeId, type MarketSourceErrorKind } from '@goldwick/market-data';
import type { TFunction } from 'i18next';

export function describeExchangeError(
  t: TFunction,
  exchange: ExchangeId,
  kind: MarketSourceErrorKind,
): string {
  return t(`common.exchangeError.${kind}`, { exchange: EXCHANGE_NAMES[exchange] });
}
