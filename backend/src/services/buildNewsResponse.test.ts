import { buildNewsResponse } from './buildNewsResponse';

const FETCH_TIME = Date.UTC(2027, 0, 9, 12);

function buildFeed(source: string, urls: string[], publishedAt = '2027-01-09T10:00:00.000Z') {
  const articles = urls.map(url => ({ title: 'Headline', url, publishedAt }));
  return { source, articles, fetchedAt: FETCH_TIME };
}

test('merges feeds, newest article first', () => {
  const { items } = buildNewsResponse('en', [
    buildFeed('Older', ['https://a.example/1'], '2027-01-09T08:00:00.000Z'),
    buildFeed('Newer', ['https://b.example/1'], '2027-01-09T09:00:00.000Z'),
  ]);

  expect(items.map(item => item.source)).toEqual(['Newer', 'Older']);
});

test('treats links that differ only in utm parameters as one article', () => {
  const feed = buildFeed('A', ['https://a.example/?p=1', 'https://a.example/?utm_source=rss&p=1']);

  expect(buildNewsResponse('en', [feed]).items).toHaveLength(1);
});

test('keeps links that differ in another parameter', () => {
  const feed = buildFeed('A', ['https://a.example/?p=1', 'https://a.example/?p=2']);

  expect(buildNewsResponse('en', [feed]).items).toHaveLength(2);
});

test('limits the response to 50 articles', () => {
  const urls = Array.from({ length: 51 }, (_item, index) => `https://a.example/${index}`);

  expect(buildNewsResponse('en', [buildFeed('A', urls)]).items).toHaveLength(50);
});
