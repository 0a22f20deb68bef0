import type { SymbolInfo } from '../pair';
import { detectListings, getListingId } from './detectListings';

const NOW = Date.UTC(2027, 0, 9, 12);

function buildSymbol(pairName: string): SymbolInfo {
  const [base, quote] = pairName.split('/');
  return { symbol: base + quote, base, quote, priceDecimals: 4 };
}

function buildPairNames(count: number) {
  return Array.from({ length: count }, (_item, index) => `T${index}/USDT`);
}

/** Runs one check per list, starting with no known assets, and returns the last detection. */
function runChecks(...pairNameLists: string[][]) {
  let detection = { knownAssets: [], listings: [] };
  for (const pairNames of pairNameLists) {
    const { knownAssets } = detection;
    const symbols = pairNames.map(buildSymbol);
    detection = detectListings({ exchange: 'binance', knownAssets, symbols, now: NOW });
  }
  return detection;
}

test('only seeds on the first check, with one entry per base asset', () => {
  const detection = runChecks(['AAA/USDT', 'AAA/BTC', 'BBB/USDT']);

  expect(detection).toEqual({ knownAssets: ['AAA', 'BBB'], listings: [] });
});

test('treats an empty symbol list as a failed fetch', () => {
  expect(() => runChecks([])).toThrow('binance returned an empty symbol list');
});

test('reports a new token once and ignores a new pair of a known token', () => {
  const { listings } = runChecks(['AAA/USDT'], ['AAA/USDT', 'AAA/TRY', 'ZZZ/USDT', 'ZZZ/BTC']);

  expect(listings).toEqual([
    {
      exchange: 'binance',
      symbol: 'ZZZUSDT',
      base: 'ZZZ',
      quote: 'USDT',
      priceDecimals: 4,
      listedAt: '2027-01-09T12:00:00.000Z',
    },
  ]);
});

test('uses another quote for a token that has no dollar pair', () => {
  const { listings } = runChecks(['AAA/USDT'], ['AAA/USDT', 'ZZZ/BTC']);

  expect(listings).toMatchObject([{ symbol: 'ZZZBTC' }]);
});

test('does not report a token again on the next check', () => {
  const { listings } = runChecks(['AAA/USDT'], ['AAA/USDT', 'ZZZ/USDT'], ['AAA/USDT', 'ZZZ/USDT']);

  expect(listings).toEqual([]);
});

test('keeps 2,000 known assets when the list shrinks to 500', () => {
  const { knownAssets } = runChecks(buildPairNames(2000), buildPairNames(500));

  expect(knownAssets).toHaveLength(2000);
});

test('reports nothing when 2,000 symbols shrink to 500 and return', () => {
  const { listings } = runChecks(buildPairNames(2000), buildPairNames(500), buildPairNames(2000));

  expect(listings).toEqual([]);
});

test('reports nothing when a pair halts and resumes', () => {
  const { listings } = runChecks(['AAA/USDT', 'BBB/USDT'], ['AAA/USDT'], ['AAA/USDT', 'BBB/USDT']);

  expect(listings).toEqual([]);
});

test.each([4, 100])('reports all of %d new tokens in one check', tokenCount => {
  const { listings } = runChecks(['AAA/USDT'], buildPairNames(tokenCount));

  expect(listings).toHaveLength(tokenCount);
});

test('absorbs 101 new tokens without reporting them', () => {
  const { listings, knownAssets } = runChecks(['AAA/USDT'], buildPairNames(101));

  expect(listings).toEqual([]);
  expect(knownAssets).toHaveLength(102);
});

test('ignores an alias row', () => {
  const symbols = [buildSymbol('AAA/USD'), { ...buildSymbol('ZZZ/USDC'), isAlias: true }];

  const detection = detectListings({
    exchange: 'coinbase',
    knownAssets: ['AAA'],
    symbols,
    now: NOW,
  });

  expect(detection).toEqual({ knownAssets: ['AAA'], listings: [] });
});

test('does not report a fiat currency as a token', () => {
  const { listings } = runChecks(['AAA/USDT'], ['AAA/USDT', 'EUR/USDT']);

  expect(listings).toEqual([]);
});

test('reports a token with a non-ASCII ticker', () => {
  const { listings } = runChecks(['AAA/USDT'], ['AAA/USDT', '金灯/USDT']);

  expect(listings).toMatchObject([{ base: '金灯' }]);
});

test('identifies a listing by exchange and base asset', () => {
  expect(getListingId({ exchange: 'okx', base: 'ZZZ' })).toBe('okx:ZZZ');
});
