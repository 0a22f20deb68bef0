import { EXCHANGE_IDS, FIAT_CURRENCIES } from '@goldwick/market-data';
import { BACKEND_KINDS, setUpDevBackend } from './setUpDevBackend';

const CACHED_PATHS = ['/sentiment', '/fx?base=USD', '/news?lang=en', '/listings'];

describe.each(BACKEND_KINDS)('the %s backend', kind => {
  const fixture = setUpDevBackend(kind);

  function postRegistration(body: string) {
    const headers = { 'content-type': 'application/json' };
    return fixture.sendRequest('/devices/register', { method: 'POST', headers, body });
  }

  test('reports its health', async () => {
    const response = await fixture.sendRequest('/health');

    expect(await response.json()).toEqual({ status: 'ok' });
  });

  test('reports extreme fear after BTC collapses', async () => {
    fixture.simulator.setPrice('BTC', 1000);
    await fixture.backend.refreshMarketData();

    expect((await fixture.client.fetchSentiment()).label).toBe('Extreme Fear');
  });

  test('serves rates as units per USD', async () => {
    fixture.simulator.setPrice('EUR', 1.25);
    await fixture.backend.refreshMarketData();

    expect(await fixture.client.fetchFxRates()).toMatchObject({ base: 'USD', rates: { EUR: 0.8 } });
  });

  test('serves a rate for every fiat currency, USDT and USDC', async () => {
    const { rates } = await fixture.client.fetchFxRates();

    expect(new Set(Object.keys(rates))).toEqual(new Set([...FIAT_CURRENCIES, 'USDT', 'USDC']));
  });

  test.each([
    ['en', 'en', 'Ledger Lantern'],
    ['ja', 'ja', 'ろうそく通信'],
    ['zh-Hans', 'en', 'Ledger Lantern'],
  ])('answers a request for %s news in %s', async (lang, expectedLanguage, expectedSource) => {
    const { language, items } = await fixture.client.fetchNews(lang);

    expect(language).toBe(expectedLanguage);
    expect(items[0]).toMatchObject({ language: expectedLanguage, source: expectedSource });
  });

  test('covers every exchange that responds', async () => {
    expect((await fixture.fetchListings()).coveredExchanges).toEqual(EXCHANGE_IDS);
  });

  test.each(EXCHANGE_IDS)('adds one feed row for a token listed on %s', async exchange => {
    fixture.simulator.listToken(exchange, 'ZZZ');
    await fixture.backend.checkListings();

    const { listings } = await fixture.fetchListings();

    expect(listings.filter(row => row.exchange === exchange && row.base === 'ZZZ')).toHaveLength(1);
  });

  test('reports an unchanged feed as not modified', async () => {
    const { etag } = await fixture.fetchListings();

    await fixture.backend.checkListings();

    expect(await fixture.client.fetchListings(etag)).toEqual({ status: 'notModified' });
  });

  test('reports a changed feed as modified, newest listing first', async () => {
    const { etag } = await fixture.fetchListings();

    fixture.simulator.listToken('binance', 'NEWEST');
    await fixture.backend.checkListings();

    expect(await fixture.client.fetchListings(etag)).toHaveProperty(
      'feed.listings.0.base',
      'NEWEST',
    );
  });

  test('pushes a listing to a registered device', async () => {
    const { client, simulator, backend } = fixture;
    await client.registerDevice('token-1', ['okx']);

    simulator.listToken('okx', 'PUSHED');
    await backend.checkListings();
    await backend.pushGateway.waitForMessage('token-1', 30_000);

    expect(backend.pushGateway.takeMessages('token-1')).toMatchObject([
      { listings: [{ exchange: 'okx', symbol: 'PUSHED-USDT', base: 'PUSHED' }] },
    ]);
  });

  test('unregisters a device from the gateway', async () => {
    await fixture.client.registerDevice('token-2', ['bybit']);
    await fixture.client.registerDevice('token-3', ['bybit']);

    await fixture.client.unregisterDevice('token-2');

    expect(fixture.backend.pushGateway.listSubscribers('bybit')).toEqual(['token-3']);
  });

  test.each(CACHED_PATHS)('sends an ETag and Cache-Control with %s', async path => {
    const { headers } = await fixture.sendRequest(path);

    expect(headers.get('etag')).toMatch(/^"[\w-]+"$/);
    expect(headers.get('cache-control')).toMatch(/^public, /);
  });

  test('answers 304 to an ETag that a proxy has weakened', async () => {
    const headers = { 'if-none-match': `W/${(await fixture.fetchListings()).etag}` };

    const response = await fixture.sendRequest('/listings', { headers });

    expect(response.status).toBe(304);
  });

  test('answers 304 to an ETag that a compressing proxy has suffixed', async () => {
    const { etag } = await fixture.fetchListings();
    const headers = { 'if-none-match': etag.replace(/"$/, '-gzip"') };

    const response = await fixture.sendRequest('/listings', { headers });

    expect(response.status).toBe(304);
  });

  test.each([
    ['/fx?base=XYZ', 'base'],
    ['/news?lang=', 'lang'],
    ['/news?lang=english', 'lang'],
    ['/news?lang=en&lang=de', 'lang'],
  ])('answers %s with 400 and names %s', async (path, parameter) => {
    const response = await fixture.sendRequest(path);

    expect(response.status).toBe(400);
    expect(await response.json()).toMatchObject({ parameter });
  });

  test.each([
    ['no token', { exchanges: ['okx'] }, 'token'],
    ['a NUL in the token', { token: 'a\0b', exchanges: ['okx'] }, 'token'],
    ['a 2,049-character token', { token: 'a'.repeat(2049), exchanges: ['okx'] }, 'token'],
    ['an unknown exchange', { token: 'a', exchanges: ['unknown'] }, 'exchanges'],
    ['no exchange', { token: 'a', exchanges: [] }, 'exchanges'],
    ['an array as its body', [], 'body'],
  ])('answers a registration with %s with 400', async (_problem, body, parameter) => {
    const response = await postRegistration(JSON.stringify(body));

    expect(response.status).toBe(400);
    expect(await response.json()).toMatchObject({ parameter });
  });

  test('answers malformed JSON with 400', async () => {
    expect((await postRegistration('{"token":')).status).toBe(400);
  });

  test.each([
    [16_384, 204],
    [16_385, 413],
  ])('answers a body of %d bytes with %d', async (byteCount, expectedStatus) => {
    const body = JSON.stringify({ token: 'token-4', exchanges: ['kraken'] }).padEnd(byteCount);

    expect((await postRegistration(body)).status).toBe(expectedStatus);
  });
});
