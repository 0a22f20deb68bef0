import type { RequestListener } from 'node:http';
import { gzipSync } from 'node:zlib';
import { HOUR_MS } from '@goldwick/market-data';
import { refreshNews } from '../../backend/src/services/refreshNews';
import { buildRssFeed } from '../fixtures/feeds/buildRssFeed';
import { setUpTestBackend } from './TestBackend';

const OVERSIZED_FEED = buildRssFeed({
  title: 'Oversized',
  extraXml: `<description>${'x'.repeat(5 * 1024 * 1024)}</description>`,
});

const backend = setUpTestBackend();

function setHeadline(path: string, title: string) {
  backend.setUpstreamBody(path, buildRssFeed({ title }));
}

function addFeed(path: string, language: string, title: string) {
  backend.context.newsFeeds.push({ language, source: 'Example', url: backend.upstreamUrl + path });
  setHeadline(path, title);
}

test('serves an article with the source and language of its feed', async () => {
  addFeed('/de', 'de', 'Kurs');

  await refreshNews(backend.context);

  expect(await backend.getJson('/news?lang=de')).toEqual({
    language: 'de',
    items: [
      {
        id: expect.any(String),
        title: 'Kurs',
        source: 'Example',
        url: 'https://news.example/Kurs',
        language: 'de',
        publishedAt: '2026-01-01T12:00:00.000Z',
      },
    ],
    updatedAt: '2027-01-09T12:00:00.000Z',
  });
});

test.each<[string, RequestListener]>([
  ['hangs', (_request, response) => response.write('<rss>')],
  ['has an empty body', (_request, response) => response.end()],
  ['has no items', (_request, response) => response.end(buildRssFeed())],
  ['is HTML', (_request, response) => response.end('<!doctype html><h1>Sign in</h1>')],
  ['answers 403', (_request, response) => response.writeHead(403).end()],
  ['exceeds 5 MB', (_request, response) => response.end(OVERSIZED_FEED)],
  [
    'exceeds 5 MB after decompression',
    (_request, response) =>
      response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(OVERSIZED_FEED)),
  ],
])('a feed that %s costs only its own update', async (_failure, handleRequest) => {
  addFeed('/failing', 'en', 'Previous A');
  addFeed('/working', 'en', 'Previous B');
  await refreshNews(backend.context);

  backend.upstreamRoutes['/failing'] = handleRequest;
  setHeadline('/working', 'Current B');
  await refreshNews(backend.context);

  const { items } = await backend.getJson('/news?lang=en');
  expect(items).toMatchObject([{ title: 'Previous A' }, { title: 'Current B' }]);
});

test('keeps an article from the future at the time of its first fetch', async () => {
  addFeed('/en', 'en', 'Headline');
  backend.setUpstreamBody('/en', buildRssFeed({ pubDate: '2027-01-09T21:00:00Z' }));
  await refreshNews(backend.context);

  backend.now += HOUR_MS;
  await refreshNews(backend.context);

  const { items } = await backend.getJson('/news?lang=en');
  expect(items).toMatchObject([{ publishedAt: '2027-01-09T12:00:00.000Z' }]);
});

test('keeps updatedAt when every feed of a language fails', async () => {
  addFeed('/en', 'en', 'Headline');
  await refreshNews(backend.context);

  backend.now += HOUR_MS;
  backend.upstreamRoutes = {};
  await refreshNews(backend.context);

  expect((await backend.getJson('/news?lang=en')).updatedAt).toBe('2027-01-09T12:00:00.000Z');
});

test('falls back to English after a language is removed from the feed list', async () => {
  addFeed('/en', 'en', 'Price');
  addFeed('/de', 'de', 'Kurs');
  await refreshNews(backend.context);
  await backend.sendGet('/news?lang=de');

  backend.context.newsFeeds.pop();
  await refreshNews(backend.context);

  expect((await backend.getJson('/news?lang=de')).language).toBe('en');
});
