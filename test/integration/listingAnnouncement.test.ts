import { buildExchangeRecord, MINUTE_MS } from '@goldwick/market-data';
import { setListingWatch } from '../../mobile/src/tasks/listings/listingCommands';
import { setUpClock, setUpFixtureServer } from '../fixtures/exchanges/setup';
import { WIRE_FIXTURES } from '../fixtures/exchanges/wireFixtures';
import { startTestApp } from '../TestApp';

const clock = setUpClock();
const server = setUpFixtureServer();
const fixture = WIRE_FIXTURES.okx;

function serveSymbols(newTokenState: string) {
  const newTokenRow = { ...fixture.buildSymbolRow('ZZZ'), state: newTokenState };
  server.respondWith(fixture.wrapSymbols([fixture.buildSymbolRow('ETH'), newTokenRow]));
}

test.each([
  ['preopen', []],
  ['live', ['ZZZ is now on OKX']],
])('an announced pair whose next state is %s notifies %j', async (nextState, expectedTitles) => {
  const marketSources = buildExchangeRecord(exchange => server.createSource(exchange));
  const app = await startTestApp({ marketSources });
  serveSymbols('preopen');
  await app.store.dispatch(setListingWatch('okx', true));

  serveSymbols(nextState);
  clock.time += 15 * MINUTE_MS;
  await app.runCycle();

  expect(app.device.notifier.history.map(({ title }) => title)).toEqual(expectedTitles);
});
