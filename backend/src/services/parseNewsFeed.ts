import { decodeBuffer } from 'encoding-sniffer';
import { parseFeed, type AtomFeed, type MediaNs, type RssFeed } from 'feedsmith';
import { DomUtils, parseDocument } from 'htmlparser2';
import type { FeedArticle } from '../db/schema';

const MAX_TITLE_LENGTH = 300;
const MAX_URL_LENGTH = 2048;
/** A final time of day, alone or with a zone name that `Date.parse` rejects, such as KST. */
const LOCAL_TIME_PATTERN = /([T ]\d\d?:\d\d[\d:.]*)( (?!GMT|UTC|[ECMP][SD]T)[A-Z]{3,4})?$/;
/** Beyond four-digit years, `toISOString` leaves the format that the app accepts. */
const MAX_PUBLICATION_TIME = Date.UTC(9999, 0);

type Attachment = { url?: string; type?: string; medium?: string };

/** The fields that RSS items and Atom entries have in common. */
type FeedEntry = {
  title?: string;
  link?: string;
  date?: string;
  media?: MediaNs.ItemOrFeed;
  enclosures: Attachment[];
  htmlFragments: (string | undefined)[];
};

function readRssItem(item: RssFeed.Item<string>): FeedEntry {
  return {
    title: item.title,
    link: item.link ?? (item.guid?.isPermaLink === false ? undefined : item.guid?.value),
    date: item.pubDate ?? item.dc?.dates?.[0],
    media: item.media,
    enclosures: item.enclosures ?? [],
    htmlFragments: [item.description, item.content?.encoded],
  };
}

function readAtomEntry(entry: AtomFeed.Entry<string>): FeedEntry {
  const links = entry.links ?? [];
  return {
    title: entry.title?.value,
    link: links.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
    date: entry.published ?? entry.updated,
    media: entry.media,
    enclosures: links
      .filter(link => link.rel === 'enclosure')
      .map(link => ({ url: link.href, type: link.type })),
    htmlFragments: [entry.summary?.value, entry.content?.value],
  };
}

function readEntries(text: string): FeedEntry[] {
  const { format, feed } = parseFeed(text);
  switch (format) {
    case 'rss':
    case 'rdf':
      return (feed.items ?? []).map(readRssItem);
    case 'atom':
      return (feed.entries ?? []).map(readAtomEntry);
    default:
      throw new Error(`format must be rss, rdf or atom, received ${format}`);
  }
}

function parseHttpUrl(text: string | undefined, baseUrl?: string): string | undefined {
  if (!text || !URL.canParse(text, baseUrl)) {
    return undefined;
  }
  const { protocol, href } = new URL(text, baseUrl);
  const isHttp = protocol === 'http:' || protocol === 'https:';
  return isHttp && href.length <= MAX_URL_LENGTH ? href : undefined;
}

function parseDate(text: string, utcOffset: string): string | undefined {
  const time = Date.parse(text.replace(LOCAL_TIME_PATTERN, `$1${utcOffset}`));
  return time > 0 && time < MAX_PUBLICATION_TIME ? new Date(time).toISOString() : undefined;
}

/** Decodes the HTML entities that remain after XML decoding. Tags stay in the title as text. */
function parseTitle(text = ''): string {
  const decodedText = DomUtils.textContent(parseDocument(text.replaceAll('<', '&lt;')));
  const codePoints = [...decodedText.replace(/\s+/g, ' ').trim()];
  return codePoints.slice(0, MAX_TITLE_LENGTH).join('');
}

/** False for a tracking pixel, and for the image that WordPress substitutes for an emoji. */
function isArticleImage({ width, height, class: className }: Record<string, string>): boolean {
  const isTrackingPixel = width === '1' && height === '1';
  return !isTrackingPixel && className !== 'wp-smiley';
}

function listImageSources(html = ''): (string | undefined)[] {
  return DomUtils.getElementsByTagName('img', parseDocument(html))
    .filter(image => isArticleImage(image.attribs))
    .map(image => image.attribs.src);
}

/** Publishers often omit both `medium` and `type` from an image's `media:content`. */
function isImageContent({ medium = 'image', type = 'image/' }: Attachment): boolean {
  return medium === 'image' && type.startsWith('image/');
}

function findThumbnailUrl(entry: FeedEntry, articleUrl: string): string | undefined {
  const mediaGroups = entry.media ? [entry.media, ...(entry.media.groups ?? [])] : [];
  const attachments = [
    ...mediaGroups.flatMap(group => group.thumbnails ?? []),
    ...mediaGroups.flatMap(group => group.contents ?? []).filter(isImageContent),
    ...entry.enclosures.filter(enclosure => enclosure.type?.startsWith('image/')),
  ];
  return [...attachments.map(({ url }) => url), ...entry.htmlFragments.flatMap(listImageSources)]
    .map(candidate => parseHttpUrl(candidate, articleUrl))
    .find(url => url !== undefined);
}

/**
 * Returns the articles of an RSS or Atom document, newest first. An item without a title, a date or
 * an http(s) link is dropped. Throws when `bytes` is not a feed. `utcOffset` applies to the dates
 * that state no zone.
 */
export function parseNewsFeed(bytes: Uint8Array, utcOffset = '+00:00'): FeedArticle[] {
  const text = decodeBuffer(Buffer.from(bytes), { defaultEncoding: 'utf-8' });
  const articles: FeedArticle[] = [];
  for (const entry of readEntries(text)) {
    const title = parseTitle(entry.title);
    const url = parseHttpUrl(entry.link);
    const publishedAt = parseDate(entry.date ?? '', utcOffset);
    if (title && url && publishedAt) {
      articles.push({ title, url, imageUrl: findThumbnailUrl(entry, url), publishedAt });
    }
  }
  return articles.sort((first, second) => second.publishedAt.localeCompare(first.publishedAt));
}
