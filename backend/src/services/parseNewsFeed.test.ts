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
  '<description><![CDATA[<img src="https://news.example/1f680.png" class="wp-smiley">]]></description>',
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

test.each(['2027-01-08 09:15:00', 'Fri, 08 Jan 2027 09:15:00', 'Fri, 08 Jan 2027 09:15:00 KST'])(
  'reads the date %s in the utcOffset of its feed',
  pubDate => {
    const [article] = parseNewsFeed(buildRssFeed({ pubDate }), '+09:00');

    expect(article.publishedAt).toBe('2027-01-08T00:15:00.000Z');
  },
);

test.each([
  '2027-01-08T09:15:00Z',
  '2027-01-08T06:15:00-03:00',
  'Fri, 08 Jan 2027 09:15:00 GMT',
  'Fri, 08 Jan 2027 04:15:00 EST',
  'Fri, 08 Jan 2027 10:15:00 +0100',
])('prefers the zone in the date %s to the utcOffset of its feed', pubDate => {
  const [article] = parseNewsFeed(buildRssFeed({ pubDate }), '+09:00');

  expect(article.publishedAt).toBe('2027-01-08T09:15:00.000Z');
});

test.each([
  ['a byte order mark', '\uFEFF'],
  ['blank lines', '\r\n\n'],
])('reads a feed that starts with %s', (_description, prefix) => {
  const feed = Buffer.concat([Buffer.from(prefix), buildRssFeed({ title: 'Valid' })]);

  expect(parseNewsFeed(feed)).toMatchObject([{ title: 'Valid' }]);
});

test('reads a link whose ampersands are not escaped', () => {
  const link = 'https://news.example/view?id=7&section=2&region=kr';

  expect(parseNewsFeed(buildRssFeed({ link }))).toMatchObject([{ url: link }]);
});

test.each(['', '<!doctype html><html><body>Access denied</body></html>'])(
  'throws for the non-feed document %j',
  text => {
    expect(() => parseNewsFeed(Buffer.from(text))).toThrow(/feed format/i);
  },
);
