import { listBases, setUpFixtureServer } from '../../../test/fixtures/exchanges/setup';
import { WIRE_FIXTURES } from '../../../test/fixtures/exchanges/wireFixtures';

const server = setUpFixtureServer();
const fixture = WIRE_FIXTURES.binance;
const eth = fixture.buildSymbol('ETH');

test('omits a symbol whose status is BREAK', async () => {
  const delistedRow = { ...fixture.buildSymbolRow('OLD'), status: 'BREAK' };
  server.respondWith(fixture.wrapSymbols([delistedRow, fixture.buildSymbolRow('ETH')]));

  expect(listBases(await server.createSource('binance').fetchSymbols())).toEqual(['ETH']);
});

test('requests the small tickers of trading symbols, with a non-ASCII symbol intact', async () => {
  server.respondWith([]);

  await server.createSource('binance').fetchTickers([eth, fixture.buildSymbol('测试')]);

  expect(Object.fromEntries(server.requestUrls[0].searchParams)).toEqual({
    symbols: '["ETHUSDT","测试USDT"]',
    type: 'MINI',
    symbolStatus: 'TRADING',
  });
});
