import { buildPairRef } from '../../../../test/fixtures/pairs';
import { buildCoinCatalog } from './coinCatalog';

function findAssets(coin, quotesByExchange) {
  const lists = Object.entries(quotesByExchange).map(([exchange, quotes]) => ({
    exchange,
    symbols: quotes.map(quote => buildPairRef({ base: coin, quote })),
  }));
  return buildCoinCatalog(lists).get(coin);
}

test('offers the pair with the most direct route to USD on each exchange', () => {
  const assets = findAssets('ABC', { binance: ['TRY', 'BTC'], kraken: ['EUR', 'USDT', 'USD'] });

  expect(assets.map(({ pair }) => `${pair.exchange} ${pair.quote}`)).toEqual([
    'binance BTC',
    'kraken USD',
  ]);
});

test('offers a stablecoin as a currency, and not through its pairs', () => {
  expect(findAssets('USDC', { binance: ['USDT'] })).toEqual([{ kind: 'currency', coin: 'USDC' }]);
});
