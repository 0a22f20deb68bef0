import { createHash } from 'node:crypto';
import type { NewsItem, NewsResponse } from '@goldwick/market-data';
import type { FeedArticle } from '../db/schema';

export const MAX_NEWS_ITEM_COUNT = 50;

export type FetchedFeed = { source: string; articles: FeedArticle[]; fetchedAt: number };

/** Ignores only `utm_*` parameters, because some publishers identify an article by its query string. */
function computeArticleId(articleUrl: string): string {
  const url = new URL(articleUrl);
  const parameters = [...url.searchParams].filter(([name]) => !name.startsWith('utm_'));
  url.search = new URLSearchParams(parameters).toString();
  return createHash('sha256').update(url.href).digest('hex').slice(0, 16);
}

/** Merges `feeds`, which must not be empty, into the newest distinct articles. */
export function buildNewsResponse(language: string, feeds: FetchedFeed[]): NewsResponse {
  const itemsById = new Map<string, NewsItem>();
  for (const { source, articles } of feeds) {
    for (const article of articles) {
      const id = computeArticleId(article.url);
      itemsById.set(id, { id, ...article, source, language });
    }
  }
  const items = [...itemsById.values()]
    .sort((first, second) => second.publishedAt.localeCompare(first.publishedAt))
    .slice(0, MAX_NEWS_ITEM_COUNT);
  const lastFetchTime = Math.max(...feeds.map(feed => feed.fetchedAt));
  return { language, items, updatedAt: new Date(lastFetchTime).toISOString() };
}
