import { z } from 'zod';

/** In order of preference for the default exchange. */
export const EXCHANGE_IDS = ['binance', 'coinbase', 'kraken', 'okx', 'bybit', 'kucoin'] as const;
export const exchangeIdSchema = z.enum(EXCHANGE_IDS);
export type ExchangeId = z.infer<typeof exchangeIdSchema>;

export const EXCHANGE_NAMES: Record<ExchangeId, string> = {
  binance: 'Binance',
  coinbase: 'Coinbase',
  kraken: 'Kraken',
  okx: 'OKX',
  bybit: 'Bybit',
  kucoin: 'KuCoin',
};

export function buildExchangeRecord<Value>(
  buildValue: (exchange: ExchangeId) => Value,
): Record<ExchangeId, Value> {
  return {
    binance: buildValue('binance'),
    coinbase: buildValue('coinbase'),
    kraken: buildValue('kraken'),
    okx: buildValue('okx'),
    bybit: buildValue('bybit'),
    kucoin: buildValue('kucoin'),
  };
}
