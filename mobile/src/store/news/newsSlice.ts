import { newsResponseSchema, type NewsResponse } from '@goldwick/market-data';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { persistSlice } from '../persistence/persistSlice';

export const FALLBACK_LANGUAGE = 'en';
const MAX_ITEM_COUNT = 50;
const MAX_ITEM_JSON_LENGTH = 4096;

const newsSchema = z.object({
  englishFeed: newsResponseSchema.nullable(),
  /** The feed of the last other language that was requested. */
  localizedFeed: newsResponseSchema.nullable(),
  /** The last request that ended. */
  lastRequest: z
    .object({ language: z.string(), endedAt: z.number(), hasFailed: z.boolean() })
    .nullable(),
});
export type NewsState = z.infer<typeof newsSchema>;

/** A null `feed` records a failure and keeps the cached feeds. */
type NewsResult = { language: string; feed: NewsResponse | null; endedAt: number };

const initialState: NewsState = { englishFeed: null, localizedFeed: null, lastRequest: null };

function limitFeedSize(feed: NewsResponse): NewsResponse {
  const items = feed.items.filter(item => JSON.stringify(item).length <= MAX_ITEM_JSON_LENGTH);
  return { ...feed, items: items.slice(0, MAX_ITEM_COUNT) };
}

const slice = createSlice({
  name: 'news',
  initialState,
  reducers: {
    storeNewsResult(news, { payload: { language, feed, endedAt } }: PayloadAction<NewsResult>) {
      news.lastRequest = { language, endedAt, hasFailed: feed === null };
      if (!feed) {
        return;
      }
      if (feed.language !== FALLBACK_LANGUAGE) {
        news.localizedFeed = { ...limitFeedSize(feed), language };
        return;
      }
      news.englishFeed = limitFeedSize(feed);
      // An English response means that the backend no longer has articles in `language`.
      if (news.localizedFeed?.language === language) {
        news.localizedFeed = null;
      }
    },
  },
});

export const newsSlice = persistSlice(slice, { kind: 'cache', version: 1, schema: newsSchema });
export const { storeNewsResult } = slice.actions;
