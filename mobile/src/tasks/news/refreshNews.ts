import { hasElapsed, MINUTE_MS } from '@goldwick/market-data';
import { selectLocalization } from '../../store/core/selectors';
import { storeNewsResult } from '../../store/news/newsSlice';
import { writeCaches } from '../../store/persistence/writeCaches';
import type { AppThunk } from '../../store/types';
import type { RefreshOptions } from '../refresh/PriceRequest';

const NEWS_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/** Fetches the news in the interface language. Never rejects: a failure is recorded in `state.news`. */
export function refreshNews({ isManual }: RefreshOptions = {}): AppThunk<Promise<void>> {
  return async (dispatch, getState, { backendClient, taskCoordinator }) => {
    const { language } = selectLocalization(getState());
    const { lastRequest } = getState().news;
    const isCurrent =
      lastRequest?.language === language &&
      !lastRequest.hasFailed &&
      !hasElapsed(lastRequest.endedAt, NEWS_REFRESH_INTERVAL_MS, Date.now());
    if (!backendClient || (isCurrent && !isManual)) {
      return;
    }
    await taskCoordinator.runShared(`news:${language}`, async () => {
      const feed = await backendClient.fetchNews(language).catch(() => null);
      // The interface language can change while the request is in flight.
      if (selectLocalization(getState()).language === language) {
        dispatch(storeNewsResult({ language, feed, endedAt: Date.now() }));
        await dispatch(writeCaches({ isThrottled: false }));
      }
    });
  };
}
