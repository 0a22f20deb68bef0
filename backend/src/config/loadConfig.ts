import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { ExchangeId } from '@goldwick/market-data';
import type { LogLevel } from 'fastify';
import { z } from 'zod';
import { describeError } from '../describeError';
import { languageTagSchema } from './languageTag';

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http(s) URL' });
const baseUrlSchema = httpUrlSchema.transform(url => url.replace(/\/$/, '')).optional();
const addressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be an IP address or a CIDR range',
);

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be set to a PostgreSQL URL (postgres://user:password@host:5432/database)',
  }),
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXIES: z
    .string()
    .transform(list => list.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(addressSchema))
    .default([]),
  NEWS_FEEDS_PATH: z.string().default(join(__dirname, '../../news-feeds.json')),
  BINANCE_BASE_URL: baseUrlSchema,
  COINBASE_BASE_URL: baseUrlSchema,
  KRAKEN_BASE_URL: baseUrlSchema,
  OKX_BASE_URL: baseUrlSchema,
  BYBIT_BASE_URL: baseUrlSchema,
  KUCOIN_BASE_URL: baseUrlSchema,
});

const newsFeedSchema = z.object({
  language: languageTagSchema,
  /** The publication name that the app shows. */
  source: z.string().min(1),
  url: httpUrlSchema,
  /** The zone of the dates that state none. */
  utcOffset: z
    .string()
    .regex(/^[+-]\d\d:\d\d$/, 'must be an offset such as +09:00')
    .optional(),
});
export type NewsFeed = z.infer<typeof newsFeedSchema>;

type Config = {
  databaseUrl: string;
  host: string;
  port: number;
  logLevel: LogLevel;
  trustedProxies: string[];
  newsFeeds: NewsFeed[];
  exchangeBaseUrls: Record<ExchangeId, string | undefined>;
};

function readNewsFeeds(path: string): NewsFeed[] {
  try {
    return z.array(newsFeedSchema).parse(JSON.parse(readFileSync(path, 'utf8')));
  } catch (error) {
    throw new Error(`NEWS_FEEDS_PATH ${path} is not a valid feed list: ${describeError(error)}`);
  }
}

/** Throws an error that names each invalid variable of `environment`. */
export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = environmentSchema.parse(environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    trustedProxies: variables.TRUSTED_PROXIES,
    newsFeeds: readNewsFeeds(variables.NEWS_FEEDS_PATH),
    exchangeBaseUrls: {
      binance: variables.BINANCE_BASE_URL,
      coinbase: variables.COINBASE_BASE_URL,
      kraken: variables.KRAKEN_BASE_URL,
      okx: variables.OKX_BASE_URL,
      bybit: variables.BYBIT_BASE_URL,
      kucoin: variables.KUCOIN_BASE_URL,
    },
  };
}
