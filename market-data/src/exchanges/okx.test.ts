import { setUpClock, setUpFixtureServer, START_TIME } from '../../../test/fixtures/exchanges/setup';
import { WIRE_FIXTURES } from '../../../test/fixtures/exchanges/wireFixtures';

setUpClock();
const server = setUpFixtureServer();
const fixture = WIRE_FIXTURES.okx;
const eth = fixture.buildSymbol('ETH');

test.each([
  { state: 'preopen', baseCcy: '', quoteCcy: '', tickSz: '' },
  { state: 'suspend' },
  { listTime: String(START_TIME + 1) },
  { contTdSwTime: String(START_TIME + 1) },
])('omits an instrument with %j', async fields => {
  const pendingRow = { ...fixture.buildSymbolRow('NEW'), ...fields };
  server.respondWith(fixture.wrapSymbols([pendingRow, fixture.buildSymbolRow('ETH')]));

  expect(await server.createSource('okx').fetchSymbols()).toEqual([eth]);
});

test.each([
  ['keeps the previous price when a lagging cache sets ts back by 2 s', 2000, 110],
  ['takes the new price when a clock correction sets ts back by 5 minutes', 300_000, 105],
])('%s', async (_title, lagMs, expectedPrice) => {
  const source = server.createSource('okx');
  const row = fixture.buildTickerRow('ETH');
  server.respondWith(fixture.wrapTicker({ ...row, ts: String(START_TIME) }));
  await source.fetchTickers([eth]);
  server.respondWith(fixture.wrapTicker({ ...row, last: '105', ts: String(START_TIME - lagMs) }));

  const { pairs } = await source.fetchTickers([eth]);

  expect(pairs[0].lastPrice).toBe(expectedPrice);
});
