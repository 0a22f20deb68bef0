import type { TFunction } from 'i18next';
import { MINUTES_PER_HOUR, type QuietHours } from '../../domain/quietHours';
import type { RefreshSettings } from '../../domain/settings';
import type { Formatter, Localization } from '../../i18n/localization';

/** Returns a phrase such as `every 5 hours`, for the `frequency` placeholder of a sentence. */
export function describeFrequency(t: TFunction, settings: RefreshSettings): string {
  if (settings.refreshMode === 'aggressive') {
    return t('refresh.frequency.aggressive');
  }
  const hourCount = settings.classicIntervalMin / MINUTES_PER_HOUR;
  if (hourCount < 1) {
    return t('refresh.frequency.minutes', { count: settings.classicIntervalMin });
  }
  return hourCount === 1
    ? t('refresh.frequency.hourly')
    : t('refresh.frequency.hours', { count: hourCount });
}

export function formatMinuteOfDay(formatter: Formatter, minuteOfDay: number): string {
  // The date is fixed, because DST may skip `minuteOfDay` on the current one.
  return formatter.formatClockTime(new Date(2024, 0, 10, 0, minuteOfDay).getTime());
}

export function describeQuietHours({ t, formatter }: Localization, quietHours: QuietHours): string {
  return t('refresh.timeRange', {
    start: formatMinuteOfDay(formatter, quietHours.startMinute),
    end: formatMinuteOfDay(formatter, quietHours.endMinute),
  });
}
