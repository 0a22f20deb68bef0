import type { Database, FeedArticle } from './schema';

export async function upsertFeedArticles(
  db: Database,
  url: string,
  articles: FeedArticle[],
  now: number,
): Promise<void> {
  const columns = { articles: JSON.stringify(articles), fetchedAt: new Date(now) };
  await db
    .insertInto('newsFeeds')
    .values({ url, ...columns })
    .onConflict(conflict => conflict.column('url').doUpdateSet(columns))
    .execute();
}

export function selectFeedArticles(
  db: Database,
  url: string,
): Promise<{ articles: FeedArticle[]; fetchedAt: Date } | undefined> {
  return db
    .selectFrom('newsFeeds')
    .select(['articles', 'fetchedAt'])
    .where('url', '=', url)
    .executeTakeFirst();
}
