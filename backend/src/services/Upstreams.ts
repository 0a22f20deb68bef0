import {
  buildExchangeRecord,
  createMarketSource,
  type ExchangeId,
  type MarketSource,
} from '@goldwick/market-data';

const COINBASE_ORIGIN = 'https://api.coinbase.com';

export type Upstreams = {
  marketSources: Record<ExchangeId, MarketSource>;
  coinbaseRatesUrl: string;
};

/** An exchange that is absent from `baseUrls` uses its public host. */
export function createUpstreams(baseUrls: Partial<Record<ExchangeId, string>>): Upstreams {
  return {
    marketSources: buildExchangeRecord(exchange =>
      createMarketSource(exchange, { baseUrl: baseUrls[exchange] }),
    ),
    coinbaseRatesUrl: `${baseUrls.coinbase ?? COINBASE_ORIGIN}/v2/exchange-rates?currency=USD`,
  };
}
