import { listBases, setUpFixtureServer } from '../../../test/fixtures/exchanges/setup';
import { WIRE_FIXTURES } from '../../../test/fixtures/exchanges/wireFixtures';

const server = setUpFixtureServer();
const fixture = WIRE_FIXTURES.kraken;
const eth = fixture.buildSymbol('ETH');

function fetchSymbols(rows) {
  server.respondWith(fixture.wrapSymbols(rows));
  return server.createSource('kraken').fetchSymbols();
}

test.each([
  ['XBT', 'BTC'],
  ['XDG', 'DOGE'],
  ['LUNA', 'LUNC'],
  ['LUNA2', 'LUNA'],
  ['XTZ', 'XTZ'],
  ['ZRX', 'ZRX'],
])('names the asset %s as %s', async (krakenName, base) => {
  const symbols = await fetchSymbols([fixture.buildSymbolRow(krakenName)]);

  expect(symbols).toMatchObject([{ symbol: `${krakenName}USD`, base }]);
});

test('keeps a pair without a status', async () => {
  expect(await fetchSymbols([{ ...fixture.buildSymbolRow('ETH'), status: undefined }])).toEqual([
    eth,
  ]);
});

test.each(['delisted', 'cancel_only', 'post_only', 'maintenance'])(
  'omits a %s pair',
  async status => {
    const rows = [fixture.buildSymbolRow('ETH'), { ...fixture.buildSymbolRow('OLD'), status }];

    expect(listBases(await fetchSymbols(rows))).toEqual(['ETH']);
  },
);

test.each(['ETH/USD:BTNL', 'ETHUSD.d'])('drops the duplicate row %s', async key => {
  const row = fixture.buildSymbolRow('ETH');

  expect(await fetchSymbols([row, { ...row, key }])).toEqual([eth]);
});

test.each([
  ['LUNA', 'LUNA2'],
  ['LUNC', 'LUNA'],
])('tells LUNC from LUNA when their ticker keys are %s and %s', async (classicName, newName) => {
  const rows = [
    fixture.buildTickerRow(classicName, '0.0001'),
    fixture.buildTickerRow(newName, '0.5'),
  ];
  server.respondWith(fixture.wrapTickers(rows));

  const { pairs } = await server.createSource('kraken').fetchTickers([
    { ...eth, symbol: 'LUNAUSD', base: 'LUNC' },
    { ...eth, symbol: 'LUNA2USD', base: 'LUNA' },
  ]);

  expect(pairs.map(pair => pair.lastPrice)).toEqual([0.0001, 0.5]);
});

test('finds the unknown pair when an error accompanies a partial result', async () => {
  const { result } = fixture.wrapTicker(fixture.buildTickerRow('ETH'));
  server.handleRequest = url => ({
    body: { error: url.search.includes('OLD') ? ['EQuery:Unknown asset pair'] : [], result },
  });

  const tickers = await server
    .createSource('kraken')
    .fetchTickers([eth, fixture.buildSymbol('OLD')]);

  expect(tickers).toMatchObject({ pairs: [{ base: 'ETH' }], unavailableSymbols: ['OLDUSD'] });
});

test('accepts a response that has only a warning', async () => {
  const { result } = fixture.wrapTicker(fixture.buildTickerRow('ETH'));
  server.respondWith({ error: ['WGeneral:Deprecated parameter'], result });

  const { pairs } = await server.createSource('kraken').fetchTickers([eth]);

  expect(listBases(pairs)).toEqual(['ETH']);
});
