import { setUpFixtureServer } from '../../../test/fixtures/exchanges/setup';
import { WIRE_FIXTURES } from '../../../test/fixtures/exchanges/wireFixtures';

const server = setUpFixtureServer();
const fixture = WIRE_FIXTURES.bybit;
const eth = fixture.buildSymbol('ETH');

test('takes exchangeTime from the time in the body', async () => {
  server.respondWith({
    ...fixture.wrapTicker(fixture.buildTickerRow('ETH')),
    time: 1_800_000_000_123,
  });

  const { pairs } = await server.createSource('bybit').fetchTickers([eth]);

  expect(pairs[0].exchangeTime).toBe(1_800_000_000_123);
});

test('requests the candles of the spot market', async () => {
  server.respondWith(fixture.wrapCandles([]));

  await server.createSource('bybit').fetchCandles('ETHUSDT', '1h', { limit: 1 });

  expect(server.listParameterValues('category')).toEqual(['spot']);
});
