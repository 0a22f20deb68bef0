import { listBases, setUpFixtureServer } from '../../../test/fixtures/exchanges/setup';
import { WIRE_FIXTURES } from '../../../test/fixtures/exchanges/wireFixtures';

const server = setUpFixtureServer();
const fixture = WIRE_FIXTURES.coinbase;
const eth = fixture.buildSymbol('ETH');

function respondWithProduct(fields) {
  server.respondWith(fixture.wrapTicker({ ...fixture.buildTickerRow('ETH'), ...fields }));
}

test.each([
  { status: 'delisted' },
  { trading_disabled: true },
  { is_disabled: true },
  { cancel_only: true },
  { post_only: true },
  { auction_mode: true },
])('reports a product with %j as unavailable despite its price', async fields => {
  respondWithProduct(fields);

  const result = await server.createSource('coinbase').fetchTickers([eth]);

  expect(result).toEqual({ pairs: [], unavailableSymbols: ['ETH-USD'] });
});

test.each([
  ['-1.5%', -1.5],
  ['', null],
  [undefined, null],
])('reads the change %p as %p', async (change, expected) => {
  respondWithProduct({ price_percentage_change_24h: change });

  const { pairs } = await server.createSource('coinbase').fetchTickers([eth]);

  expect(pairs[0].change24hPct).toBe(expected);
});

test('marks the ticker of an alias product', async () => {
  respondWithProduct({ product_id: 'ETH-USDC', quote_currency_id: 'USDC', alias: 'ETH-USD' });
  const source = server.createSource('coinbase');

  const { pairs } = await source.fetchTickers(await source.fetchSymbols());

  expect(pairs).toMatchObject([{ quote: 'USDC', isAlias: true }]);
});

test('names CGLD as CELO', async () => {
  server.respondWith(fixture.wrapSymbols([fixture.buildSymbolRow('CGLD')]));

  const symbols = await server.createSource('coinbase').fetchSymbols();

  expect(symbols).toMatchObject([{ symbol: 'CGLD-USD', base: 'CELO' }]);
});

test('repeats the plain product_ids key in a batch', async () => {
  server.respondWith(fixture.wrapTickers([]));

  await server.createSource('coinbase').fetchTickers([eth, fixture.buildSymbol('SOL')]);

  expect(server.requestUrls[0].search).toBe('?product_ids=ETH-USD&product_ids=SOL-USD');
});

test('follows the pagination cursor', async () => {
  const pagination = { has_next: true, next_cursor: 'page2' };
  server.handleRequest = url =>
    url.searchParams.get('cursor') === 'page2'
      ? { body: { products: [fixture.buildSymbolRow('SOL')] } }
      : { body: { products: [fixture.buildSymbolRow('ETH')], pagination } };

  expect(listBases(await server.createSource('coinbase').fetchSymbols())).toEqual(['ETH', 'SOL']);
});
