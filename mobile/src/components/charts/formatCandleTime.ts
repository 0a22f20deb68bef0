import type { Timeframe } from '@goldwick/market-data';
import { getDisplayTime, isIntraday } from '../../domain/chart/timeAxis';
import type { DateFormatter } from '../../i18n/dateFormatter';

export function formatCandleTime(
  openTime: number,
  timeframe: Timeframe,
  formatter: DateFormatter,
): string {
  const time = getDisplayTime(openTime, timeframe);
  if (isIntraday(timeframe)) {
    return formatter.formatDateTime(time);
  }
  return timeframe === '1M' ? formatter.formatMonthYear(time) : formatter.formatFullDate(time);
}
