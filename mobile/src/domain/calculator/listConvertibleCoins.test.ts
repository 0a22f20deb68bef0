import { buildPairRef } from '../../../../test/fixtures/pairs';
import { listConvertibleCoins } from './listConvertibleCoins';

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
