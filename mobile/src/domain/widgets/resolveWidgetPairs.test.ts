import { buildPairRef } from '../../../../test/fixtures/pairs';
import { listUnlistedCoins, resolveWidgetPairs } from './resolveWidgetPairs';

const DEFAULT_COINS = ['BTC', 'ETH', 'SOL', 'XRP'];

function buildPairs(names: string[]) {
  return names.map(name => name.split('/')).map(([base, quote]) => buildPairRef({ base, quote }));
}

const COINBASE = {
  exchange: 'coinbase',
  symbols: buildPairs(['BTC/USD', 'BTC/USDT', 'ETH/USD', 'ETH/BTC', 'SOL/USD', 'XRP/USD']),
};

function resolveSymbols(style, chosenNames: string[], target = COINBASE) {
  const pairs = resolveWidgetPairs(style, buildPairs(chosenNames), target, DEFAULT_COINS);
  return pairs.map(pair => pair.symbol);
}

test.each([
  ['standard', ['BTCUSD']],
  ['multiCoin', ['BTCUSD', 'ETHUSD', 'SOLUSD']],
  ['topVolume', []],
])('selects the default pairs of the %s style', (style, expectedSymbols) => {
  expect(resolveSymbols(style, [])).toEqual(expectedSymbols);
});

test('keeps the quote when the new exchange trades the same pair', () => {
  expect(resolveSymbols('standard', ['ETH/BTC'])).toEqual(['ETHBTC']);
});

test('falls back to a dollar quote when the new exchange lacks the pair', () => {
  expect(resolveSymbols('standard', ['SOL/USDT'])).toEqual(['SOLUSD']);
});

test('omits a coin that the new exchange does not trade', () => {
  const symbols = resolveSymbols('multiCoin', ['XRP/USDT', 'ABC/USDT', 'SOL/USDT']);

  expect(symbols).toEqual(['XRPUSD', 'SOLUSD']);
});

test('merges two pairs that map to the same symbol', () => {
  const symbols = resolveSymbols('multiCoin', ['SOL/USDT', 'SOL/TRY', 'XRP/USDT']);

  expect(symbols).toEqual(['SOLUSD', 'XRPUSD']);
});

test('fills a multiCoin list without repeating a chosen coin', () => {
  expect(resolveSymbols('multiCoin', ['ETH/BTC'])).toEqual(['ETHBTC', 'BTCUSD', 'SOLUSD']);
});

test('keeps a pair of the same exchange without a symbol list', () => {
  const symbols = resolveSymbols('standard', ['ABC/USDT'], { exchange: 'binance', symbols: [] });

  expect(symbols).toEqual(['ABCUSDT']);
});

test('lists the coins that the new exchange does not trade', () => {
  const pairs = buildPairs(['BTC/USDT', 'ABC/USDT']);

  expect(listUnlistedCoins('multiCoin', pairs, COINBASE)).toEqual(['ABC']);
});

test('lists no coin as unlisted before the symbols have loaded', () => {
  const pairs = buildPairs(['BTC/USDT']);

  expect(listUnlistedCoins('standard', pairs, { exchange: 'okx', symbols: [] })).toEqual([]);
});
