import { DAY_MS, HOUR_MS, MINUTE_MS, type NewsItem } from '@goldwick/market-data';
import { useLocalization } from '../hooks/storeHooks';
import { useClockValue } from '../hooks/useNow';

/** Returns the time since publication, or the date after a day. */
export function useArticleAge(item: NewsItem): string {
  const { t, formatter } = useLocalization();
  const publishedAt = Date.parse(item.publishedAt);
  return useClockValue((now): string => {
    const ageMs = now - publishedAt;
    if (ageMs < MINUTE_MS) {
      return t('news.age.justNow');
    }
    if (ageMs < HOUR_MS) {
      return t('news.age.minutes', { minutes: Math.floor(ageMs / MINUTE_MS) });
    }
    if (ageMs < DAY_MS) {
      return t('news.age.hours', { hours: Math.floor(ageMs / HOUR_MS) });
    }
    return formatter.formatMonthDay(publishedAt);
  });
}
