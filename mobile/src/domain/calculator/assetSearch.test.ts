import { buildPairRef } from '../../../../test/fixtures/pairs';
import { searchSymbols } from '../pairs/searchSymbols';
import { buildAssetSearchIndex, listConvertibleCoins } from './assetSearch';

describe('listConvertibleCoins', () => {
  test('lists popular coins first, and the others alphabetically', () => {
    const symbols = ['ZRX', 'ETH', 'ABC', 'BTC'].map(base => buildPairRef({ base }));

    const coins = listConvertibleCoins('binance', symbols, ['BTC', 'SOL', 'ETH']);

    expect(coins).toEqual(['BTC', 'ETH', 'ABC', 'USDC', 'USDT', 'ZRX']);
  });

  test.each([
    ['a coin without a dollar pair', { base: 'ABC', quote: 'BTC' }],
    ['a fiat currency', { base: 'EUR', quote: 'USDT' }],
  ])('omits %s', (_title, pair) => {
    expect(listConvertibleCoins('binance', [buildPairRef(pair)], [])).toEqual(['USDC', 'USDT']);
  });
});

test.each([
  ['dolar', 'Dólar estadounidense'],
  ['ドル', '米ドル'],
  ['달러', '미국 달러'],
  ['доллар', 'Доллар США'],
])('the query %s finds the name %s', (query, name) => {
  const index = buildAssetSearchIndex(['BTC', 'USD'], asset =>
    asset === 'USD' ? name : undefined,
  );

  expect(searchSymbols(index, query)).toEqual(['USD']);
});
