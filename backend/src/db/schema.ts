import type { ExchangeId, NewsItem } from '@goldwick/market-data';
import type { Generated, JSONColumnType, Kysely } from 'kysely';

export type FeedArticle = Pick<NewsItem, 'title' | 'url' | 'imageUrl' | 'publishedAt'>;

export type StoredResponseKey = 'sentiment' | 'fx' | `news:${string}`;

export type StoredResponse = {
  key: StoredResponseKey;
  body: Buffer;
  etag: string;
  updatedAt: Date;
};

/** Table and column names are snake_case in PostgreSQL. */
export type Tables = {
  exchangeStates: {
    exchange: ExchangeId;
    knownAssets: Generated<string[]>;
    /** The last successful listing check. */
    checkedAt: Date | null;
    /** The end of the exchange's last rate limit. */
    retryAt: Date | null;
  };
  listings: {
    exchange: ExchangeId;
    base: string;
    symbol: string;
    quote: string;
    priceDecimals: number;
    listedAt: Date;
  };
  devices: {
    /** A bigint, which the driver returns as a string. */
    id: Generated<string>;
    token: string;
    exchanges: ExchangeId[];
  };
  newsFeeds: { url: string; articles: JSONColumnType<FeedArticle[]>; fetchedAt: Date };
  responses: StoredResponse;
};

/** A connection pool or a transaction. */
export type Database = Kysely<Tables>;
