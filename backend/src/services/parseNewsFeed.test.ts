import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildRssFeed } from '../../../test/fixtures/feeds/buildRssFeed';
import { parseNewsFeed } from './parseNewsFeed';

const MEDIA_THUMBNAIL = '<media:thumbnail url="https://news.example/thumbnail.jpg"/>';
const MEDIA_CONTENT = '<media:content url="https://news.example/content.jpg" medium="image"/>';
const ENCLOSURE = '<enclosure url="https://news.example/enclosure.jpg" type="image/*" length="0"/>';
const INLINE_IMAGE = `<content:encoded><![CDATA[
  <img src="https://news.example/pixel.gif" width="1" height="1">
  <img src="https://news.example/inline.jpg">]]></content:encoded>`;

function readFixture(fileName: string) {
  return readFileSync(join(__dirname, '../../../test/fixtures/feeds', fileName));
}

test('reads an RSS feed, newest article first', () => {
  expect(parseNewsFeed(readFixture('rss.xml'))).toEqual([
    {
      title: 'Bitcoin’s quiet week',
      url: 'https://lantern.example/quiet-week',
      imageUrl: 'https://lantern.example/quiet-week.jpg',
      publishedAt: '2027-01-08T12:00:00.000Z',
    },
    {
      title: 'Fees fall & volume rises',
      url: 'https://lantern.example/?p=41&utm_source=rss',
      publishedAt: '2027-01-07T00:30:00.000Z',
    },
  ]);
});

test('reads an Atom feed through its alternate links', () => {
  expect(parseNewsFeed(readFixture('atom.xml'))).toEqual([
    {
      title: '出来高が増加',
      url: 'https://rousoku.example/articles/7',
      imageUrl: 'https://rousoku.example/images/7.png',
      publishedAt: '2027-01-08T09:00:00.000Z',
    },
  ]);
});

test('decodes the encoding that the feed declares', () => {
  const [article] = parseNewsFeed(readFixture('iso-8859-1.xml'));

  expect(article.title).toBe('Cotação sobe após a atualização');
});

test.each([
  ['thumbnail.jpg', INLINE_IMAGE + ENCLOSURE + MEDIA_CONTENT + MEDIA_THUMBNAIL],
  ['content.jpg', INLINE_IMAGE + ENCLOSURE + MEDIA_CONTENT],
  ['enclosure.jpg', INLINE_IMAGE + ENCLOSURE],
  ['inline.jpg', INLINE_IMAGE],
])('prefers %s over the other images of an item', (fileName, extraXml) => {
  const [article] = parseNewsFeed(buildRssFeed({ extraXml }));

  expect(article.imageUrl).toBe(`https://news.example/${fileName}`);
});

test.each([
  '<enclosure url="https://news.example/show.mp3" type="audio/mpeg" length="1"/>',
  '<media:content url="https://news.example/clip.mp4" type="video/mp4"/>',
  '<media:thumbnail url="data:image/png;base64,AAAA"/>',
])('takes no thumbnail from %s', extraXml => {
  const [article] = parseNewsFeed(buildRssFeed({ extraXml }));

  expect(article.imageUrl).toBeUndefined();
});

test.each(['javascript', 'file', 'intent'])('drops an item with a %s: link', scheme => {
  const feed = buildRssFeed({ link: `${scheme}:alert(1)` }, { title: 'Valid' });

  expect(parseNewsFeed(feed)).toMatchObject([{ title: 'Valid' }]);
});

test.each([{ title: ' ' }, { link: '' }, { pubDate: 'yesterday' }])(
  'drops an item with %j',
  item => {
    const feed = buildRssFeed(item, { title: 'Valid' });

    expect(parseNewsFeed(feed)).toMatchObject([{ title: 'Valid' }]);
  },
);

test.each(['&lt;b&gt;BTC&lt;/b&gt; &lt; 70k', '<![CDATA[<b>BTC</b> < 70k]]>'])(
  'keeps the markup in the title %s as text',
  title => {
    const [article] = parseNewsFeed(buildRssFeed({ title }));

    expect(article.title).toBe('<b>BTC</b> < 70k');
  },
);

test('truncates a title to 300 code points', () => {
  const feed = buildRssFeed({ title: '🚀'.repeat(301), link: 'https://news.example/1' });

  expect(parseNewsFeed(feed)).toMatchObject([{ title: '🚀'.repeat(300) }]);
});

test('reads a date without a zone as UTC', () => {
  const [article] = parseNewsFeed(buildRssFeed({ pubDate: '2027-01-08 09:15:00' }));

  expect(article.publishedAt).toBe('2027-01-08T09:15:00.000Z');
});

test.each(['', '<!doctype html><html><body>Access denied</body></html>'])(
  'throws for the non-feed document %j',
  text => {
    expect(() => parseNewsFeed(Buffer.from(text))).toThrow(/feed format/i);
  },
);
