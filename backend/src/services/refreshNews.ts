import type { NewsFeed } from '../config/loadConfig';
import { selectFeedArticles, upsertFeedArticles } from '../db/newsFeeds';
import { deleteResponse, selectResponseEtags } from '../db/responses';
import type { FeedArticle } from '../db/schema';
import { describeError } from '../describeError';
import { buildNewsResponse, MAX_NEWS_ITEM_COUNT, type FetchedFeed } from './buildNewsResponse';
import { downloadBytes } from './downloadBytes';
import { parseNewsFeed } from './parseNewsFeed';
import { publishResponse } from './publishResponse';
import type { ServiceContext } from './ServiceContext';

/** Dates no article after its first fetch, so that a wrong time zone cannot keep it on top. */
function limitPublicationTimes(
  articles: FeedArticle[],
  storedArticles: FeedArticle[],
  now: number,
): FeedArticle[] {
  const storedTimes = new Map(
    storedArticles.map(({ url, publishedAt }) => [url, Date.parse(publishedAt)]),
  );
  return articles.map(article => {
    const time = Math.min(Date.parse(article.publishedAt), storedTimes.get(article.url) ?? now);
    return { ...article, publishedAt: new Date(time).toISOString() };
  });
}

/** Returns the feed's last good articles when this fetch fails, and null when there are none. */
async function refreshFeed(
  { db, logger, getTime }: ServiceContext,
  { url, source, utcOffset }: NewsFeed,
): Promise<FetchedFeed | null> {
  const row = await selectFeedArticles(db, url);
  try {
    const feedArticles = parseNewsFeed(await downloadBytes(url), utcOffset);
    if (feedArticles.length === 0) {
      throw new Error('The feed has no usable items');
    }
    const fetchedAt = getTime();
    const newestArticles = feedArticles.slice(0, MAX_NEWS_ITEM_COUNT);
    const articles = limitPublicationTimes(newestArticles, row?.articles ?? [], fetchedAt);
    await upsertFeedArticles(db, url, articles, fetchedAt);
    return { source, articles, fetchedAt };
  } catch (error) {
    logger.warn({ url, reason: describeError(error) }, 'News feed failed');
    return row ? { source, articles: row.articles, fetchedAt: row.fetchedAt.getTime() } : null;
  }
}

async function refreshLanguage(context: ServiceContext, language: string): Promise<void> {
  const feeds = context.newsFeeds.filter(feed => feed.language === language);
  const results = await Promise.all(feeds.map(feed => refreshFeed(context, feed)));
  const fetchedFeeds = results.filter(result => result !== null);
  if (fetchedFeeds.length > 0) {
    await publishResponse(
      context.db,
      `news:${language}`,
      buildNewsResponse(language, fetchedFeeds),
    );
  }
}

/** A language that left the feed list falls back to English instead of keeping its last articles. */
async function deleteOtherLanguages({ db }: ServiceContext, languages: string[]): Promise<void> {
  const currentKeys = languages.map(language => `news:${language}`);
  const storedEtags = await selectResponseEtags(db);
  for (const key of storedEtags.keys()) {
    if (key.startsWith('news:') && !currentKeys.includes(key)) {
      await deleteResponse(db, key);
    }
  }
}

export async function refreshNews(context: ServiceContext): Promise<void> {
  const languages = [...new Set(context.newsFeeds.map(feed => feed.language))];
  await Promise.all(languages.map(language => refreshLanguage(context, language)));
  await deleteOtherLanguages(context, languages);
}
