import { setUpFixtureServer } from '../../../test/fixtures/exchanges/setup';
import { WIRE_FIXTURES } from '../../../test/fixtures/exchanges/wireFixtures';

const server = setUpFixtureServer();

describe.each([
  ['kraken', { status: 'delisted' }],
  ['okx', { state: 'suspend' }],
  ['kucoin', { enableTrading: false }],
])('a symbol that %s lists with %j', (exchange, haltedFields) => {
  const fixture = WIRE_FIXTURES[exchange];
  let source;

  function fetchSymbols(fields) {
    const rows = [fixture.buildSymbolRow('ETH'), { ...fixture.buildSymbolRow('OLD'), ...fields }];
    server.respondWith(fixture.wrapSymbols(rows));
    return source.fetchSymbols();
  }

  function fetchTicker(price) {
    server.respondWith(fixture.wrapTicker(fixture.buildTickerRow('OLD', price)));
    return source.fetchTickers([fixture.buildSymbol('OLD')]);
  }

  beforeEach(async () => {
    source = server.createSource(exchange);
    await fetchSymbols(haltedFields);
    await fetchTicker('110');
  });

  test('is unavailable while its ticker repeats one price', async () => {
    expect(await fetchTicker('110')).toEqual({
      pairs: [],
      unavailableSymbols: [fixture.buildSymbol('OLD').symbol],
    });
  });

  test('recovers when its price changes', async () => {
    expect((await fetchTicker('111')).pairs).toMatchObject([{ lastPrice: 111 }]);
  });

  test('recovers when a later symbol list shows it trading', async () => {
    await fetchSymbols({});

    expect((await fetchTicker('110')).pairs).toMatchObject([{ lastPrice: 110 }]);
  });
});
