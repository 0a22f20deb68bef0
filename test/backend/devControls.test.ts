import { DAY_MS, EXCHANGE_IDS, type Listing } from '@goldwick/market-data';
import { callBackendControl } from '../../dev/backend/BackendControls';
import { buildPairRef } from '../fixtures/pairs';
import { BACKEND_KINDS, setUpDevBackend } from './setUpDevBackend';

function buildListing(base: string): Listing {
  return { ...buildPairRef({ base }), listedAt: new Date().toISOString() };
}

describe.each(BACKEND_KINDS)('the %s dev backend', kind => {
  const fixture = setUpDevBackend(kind);

  beforeEach(async () => {
    const { backend, client } = fixture;
    backend.setPushEnabled(true);
    backend.setFeedEnabled(true);
    backend.setCoverageEnabled(true);
    backend.setRouteFailure('fx', false);
    backend.pushGateway.takeMessages('token-1');
    await client.registerDevice('token-1', ['binance']);
  });

  test('adds an injected listing to the feed and pushes it', async () => {
    const listing = buildListing('AAA');

    await callBackendControl(fixture.backend.url, 'injectListing', listing);

    expect((await fixture.fetchListings()).listings).toContainEqual(listing);
    expect(fixture.backend.pushGateway.takeMessages('token-1')).toEqual([{ listings: [listing] }]);
  });

  test('delivers nothing while push is off', async () => {
    fixture.backend.setPushEnabled(false);

    await fixture.backend.injectListing(buildListing('BBB'));

    expect(fixture.backend.pushGateway.takeMessages('token-1')).toEqual([]);
  });

  test('keeps its coverage while the feed is off', async () => {
    await fixture.backend.injectListing(buildListing('CCC'));

    fixture.backend.setFeedEnabled(false);

    expect(await fixture.fetchListings()).toMatchObject({
      listings: [],
      coveredExchanges: EXCHANGE_IDS,
    });
  });

  test('keeps its feed while coverage is off', async () => {
    const listing = buildListing('DDD');
    await fixture.backend.injectListing(listing);

    fixture.backend.setCoverageEnabled(false);

    expect(await fixture.fetchListings()).toMatchObject({
      listings: expect.arrayContaining([listing]),
      coveredExchanges: [],
    });
  });

  test('does not push sample listings with the next detected listing', async () => {
    const { backend, simulator } = fixture;
    await backend.seedSampleListings();

    simulator.listToken('binance', 'EEE');
    await backend.checkListings();
    await backend.pushGateway.waitForMessage('token-1', 30_000);

    expect(backend.pushGateway.takeMessages('token-1')).toMatchObject([
      { listings: [{ base: 'EEE' }] },
    ]);
  });

  test('seeds a sample listing on every exchange', async () => {
    await fixture.backend.seedSampleListings();

    const { listings } = await fixture.fetchListings();

    expect(new Set(listings.map(listing => listing.exchange))).toEqual(new Set(EXCHANGE_IDS));
  });

  test('fails only the selected route', async () => {
    fixture.backend.setRouteFailure('fx', true);

    expect((await fixture.sendRequest('/fx?base=USD')).status).toBe(503);
    expect((await fixture.sendRequest('/sentiment')).status).toBe(200);
  });

  test('dates its responses by the offset clock', async () => {
    const earliestTime = Date.now() + DAY_MS;

    await fixture.backend.setClockOffset(DAY_MS);

    const { updatedAt } = await fixture.client.fetchSentiment();
    expect(Date.parse(updatedAt)).toBeGreaterThanOrEqual(earliestTime);
  });

  test('exposes the ETag to a page on another origin', async () => {
    const { headers } = await fixture.sendRequest('/listings');

    expect(headers.get('access-control-allow-origin')).toBe('*');
    expect(headers.get('access-control-expose-headers')).toBe('ETag');
  });

  test('keeps responses out of the cache of a browser', async () => {
    const response = await fixture.sendRequest('/fx', { headers: { origin: 'http://127.0.0.1' } });

    expect(response.headers.get('cache-control')).toBe('no-store');
  });

  test('serves the page of a sample article', async () => {
    const [article] = (await fixture.client.fetchNews('de')).items;

    const response = await fetch(article.url);

    expect(await response.text()).toContain(`<h1>${article.title}</h1>`);
  });

  test('serves the thumbnail of a sample article as PNG', async () => {
    const [article] = (await fixture.client.fetchNews('en')).items;

    const response = await fetch(article.imageUrl);

    expect(Buffer.from(await response.arrayBuffer()).toString('ascii', 1, 4)).toBe('PNG');
  });

  test('ends a long poll with the pushed message', async () => {
    const longPoll = fixture.sendRequest('/dev/push/messages', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ token: 'token-1' }),
    });

    await fixture.backend.injectListing(buildListing('FFF'));

    expect(await (await longPoll).json()).toMatchObject([{ listings: [{ base: 'FFF' }] }]);
  });
});
