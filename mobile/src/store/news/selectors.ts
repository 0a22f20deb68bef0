import { HOUR_MS, type NewsItem, type NewsResponse } from '@goldwick/market-data';
import { createSelector } from '@reduxjs/toolkit';
import { selectLocalization } from '../core/selectors';
import type { RootState } from '../types';
import { FALLBACK_LANGUAGE, type NewsState } from './newsSlice';

/** The backend reads its feeds every 10 minutes, so an older response means that they are failing. */
const FEED_MAX_AGE_MS = HOUR_MS;

export type NewsView = {
  items: NewsItem[];
  /** `pending` until a request in the interface language has ended. */
  status: 'pending' | 'succeeded' | 'failed';
  isEnglishFallback: boolean;
  staleSince: number | null;
};

function findFeed(news: NewsState, language: string): NewsResponse | null {
  if (news.localizedFeed?.language === language) {
    return news.localizedFeed;
  }
  // English replaces another language only after a request in that language has ended.
  const canShowEnglish = language === FALLBACK_LANGUAGE || news.lastRequest?.language === language;
  return canShowEnglish ? news.englishFeed : null;
}

export const selectNewsView = createSelector(
  [(state: RootState) => state.news, selectLocalization],
  (news, { language }): NewsView => {
    const feed = findFeed(news, language);
    const content = {
      items: feed?.items ?? [],
      isEnglishFallback: feed !== null && feed.language !== language,
    };
    if (news.lastRequest?.language !== language) {
      return { ...content, status: 'pending', staleSince: null };
    }
    const { hasFailed, endedAt } = news.lastRequest;
    const updatedAt = feed && Date.parse(feed.updatedAt);
    const isOutdated = updatedAt !== null && endedAt - updatedAt > FEED_MAX_AGE_MS;
    return {
      ...content,
      status: hasFailed ? 'failed' : 'succeeded',
      staleSince: hasFailed || isOutdated ? updatedAt : null,
    };
  },
);
