import { hasExactTime, type Crossing } from '../domain/alerts/priceAlert';
import type { Localization } from './localization';

/** `Reached 169.80 at 03:12`, or a time range when history does not give the minute. */
export function describeCrossing(
  { t, formatter }: Localization,
  crossing: Crossing,
  priceDecimals: number,
  now: number,
): string {
  const price = formatter.formatExact(crossing.price, priceDecimals);
  const start = formatter.formatTimestamp(crossing.earliestTime, now);
  const end = formatter.formatTimestamp(crossing.latestTime, now);
  return hasExactTime(crossing)
    ? t('alerts.crossing.at', { price, time: start })
    : t('alerts.crossing.between', { price, start, end });
}
