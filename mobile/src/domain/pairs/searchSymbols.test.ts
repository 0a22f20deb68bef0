import { buildPairRef } from '../../../../test/fixtures/pairs';
import { formatPairName } from './formatPairName';
import { buildSymbolSearchIndex, searchSymbols } from './searchSymbols';

const COIN_NAMES = { BTC: 'Bitcoin', BCH: 'Bitcoin Cash', WBTC: 'Wrapped Bitcoin' };
const PAIR_NAMES = [
  'WBTC/USDT',
  'ETH/BTC',
  'BCH/USDT',
  'BTC/EUR',
  'BTC/USDT',
  '币安人生/USDT',
  'AAVE/USDT',
];

const index = buildSymbolSearchIndex(
  PAIR_NAMES.map(name => name.split('/')).map(([base, quote]) => buildPairRef({ base, quote })),
  {
    popularCoins: ['ETH', 'BTC'],
    preferredQuotes: ['USDT'],
    findCoinName: coin => COIN_NAMES[coin],
  },
);

function searchPairNames(query) {
  return searchSymbols(index, query).map(formatPairName);
}

test.each([
  'btc',
  'BTC/USDT',
  'btcusdt',
  'btc-usdt',
  ' btc usdt ',
  'bitcoin',
  'BİTCOİN',
  'ｂｔｃ',
  '$BTC',
])('ranks BTC/USDT first for %j', query => {
  expect(searchPairNames(query)[0]).toBe('BTC/USDT');
});

test('ranks an exact base above pairs that only contain the query', () => {
  expect(searchPairNames('btc')).toEqual(['BTC/USDT', 'BTC/EUR', 'WBTC/USDT', 'ETH/BTC']);
});

test('finds a symbol that is not ASCII', () => {
  expect(searchPairNames('币安')).toEqual(['币安人生/USDT']);
});

test('lists the preferred quote first for an empty query, popular coins ahead of the others', () => {
  expect(searchPairNames('').slice(0, 4)).toEqual([
    'BTC/USDT',
    'AAVE/USDT',
    'BCH/USDT',
    'WBTC/USDT',
  ]);
});
