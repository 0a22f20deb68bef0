import { setUpClock, setUpFixtureServer, START_TIME } from '../../../test/fixtures/exchanges/setup';
import { WIRE_FIXTURES } from '../../../test/fixtures/exchanges/wireFixtures';

setUpClock();
const server = setUpFixtureServer();
const fixture = WIRE_FIXTURES.kucoin;
const eth = fixture.buildSymbol('ETH');

test.each([
  { enableTrading: false },
  { callauctionIsEnabled: true },
  { tradingStartTime: START_TIME + 1 },
])('omits a symbol with %j', async fields => {
  const rows = [fixture.buildSymbolRow('ETH'), { ...fixture.buildSymbolRow('NEW'), ...fields }];
  server.respondWith(fixture.wrapSymbols(rows));

  expect(await server.createSource('kucoin').fetchSymbols()).toEqual([eth]);
});

test('takes the name of a renamed coin from baseCurrency', async () => {
  server.respondWith(
    fixture.wrapSymbols([{ ...fixture.buildSymbolRow('OLD'), baseCurrency: 'NEW' }]),
  );

  const symbols = await server.createSource('kucoin').fetchSymbols();

  expect(symbols).toMatchObject([{ symbol: 'OLD-USDT', base: 'NEW' }]);
});

test.each([null, { symbol: 'ETH-USDT', last: null, volValue: null }])(
  'reports the successful response %j as an unavailable symbol',
  async data => {
    server.respondWith(fixture.wrapTicker(data));

    const { unavailableSymbols } = await server.createSource('kucoin').fetchTickers([eth]);

    expect(unavailableSymbols).toEqual(['ETH-USDT']);
  },
);

test('takes exchangeTime from the time in the body', async () => {
  server.respondWith(
    fixture.wrapTicker({ ...fixture.buildTickerRow('ETH'), time: 1_800_000_000_456 }),
  );

  const { pairs } = await server.createSource('kucoin').fetchTickers([eth]);

  expect(pairs[0].exchangeTime).toBe(1_800_000_000_456);
});
