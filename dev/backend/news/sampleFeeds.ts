import { MINUTE_MS, type NewsResponse } from '@goldwick/market-data';
import type { FeedArticle } from '../../../backend/src/db/schema';
import { buildNewsResponse } from '../../../backend/src/services/buildNewsResponse';
import { SAMPLE_PUBLICATIONS, type SampleArticle, type SamplePublication } from './sampleArticles';

export function getArticlePath(article: SampleArticle): string {
  return `/dev/articles/${article.slug}`;
}

export function getThumbnailPath(article: SampleArticle): string {
  return `/dev/thumbnails/${article.slug}.png`;
}

export function buildFeedArticles(
  publication: SamplePublication,
  origin: string,
  now: number,
): FeedArticle[] {
  return publication.articles.map(article => ({
    title: article.title,
    url: origin + getArticlePath(article),
    imageUrl: article.thumbnail ? origin + getThumbnailPath(article) : undefined,
    publishedAt: new Date(now - article.ageMinutes * MINUTE_MS).toISOString(),
  }));
}

/** Returns one response per sample language, with links to the publisher routes at `origin`. */
export function buildSampleNewsResponses(origin: string, now: number): NewsResponse[] {
  const feeds = SAMPLE_PUBLICATIONS.map(publication => ({
    language: publication.language,
    source: publication.name,
    articles: buildFeedArticles(publication, origin, now),
    fetchedAt: now,
  }));
  const languages = new Set(feeds.map(feed => feed.language));
  return [...languages].map(language => {
    const languageFeeds = feeds.filter(feed => feed.language === language);
    return buildNewsResponse(language, languageFeeds);
  });
}
