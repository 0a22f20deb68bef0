import { addDays } from 'date-fns/addDays';
import { z } from 'zod';
import type { TimeInterval } from './refreshSchedule';

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

const minuteOfDaySchema = z.number().int().min(0).lt(MINUTES_PER_DAY);

/** Minutes after local midnight. The interval crosses midnight when `endMinute` is the smaller. */
export const quietHoursSchema = z
  .object({ startMinute: minuteOfDaySchema, endMinute: minuteOfDaySchema })
  .refine(({ startMinute, endMinute }) => startMinute !== endMinute, {
    error: 'startMinute must differ from endMinute',
    path: ['endMinute'],
  });
export type QuietHours = z.infer<typeof quietHoursSchema>;

export const DEFAULT_QUIET_HOURS: QuietHours = {
  startMinute: 23 * MINUTES_PER_HOUR,
  endMinute: 7 * MINUTES_PER_HOUR,
};

function getMinuteOfDay(time: number): number {
  const date = new Date(time);
  return date.getHours() * MINUTES_PER_HOUR + date.getMinutes();
}

/** When DST skips `minuteOfDay`, returns the time at which the clock jumps past it. */
function getLocalTime(day: Date, minuteOfDay: number): number {
  const time = new Date(day).setHours(0, minuteOfDay, 0, 0);
  if (getMinuteOfDay(time) === minuteOfDay) {
    return time;
  }
  // `Date` resolves a skipped 02:30 to 03:30, and the jump is at 03:00.
  return new Date(time).setMinutes(0);
}

/** Returns the intervals that end after `fromTime` and start within `dayCount` days of its date. */
export function listQuietIntervals(
  quietHours: QuietHours | null,
  fromTime: number,
  dayCount: number,
): TimeInterval[] {
  if (!quietHours) {
    return [];
  }
  const endDayOffset = quietHours.endMinute < quietHours.startMinute ? 1 : 0;
  const intervals: TimeInterval[] = [];
  for (let dayOffset = -1; dayOffset <= dayCount; dayOffset += 1) {
    const startTime = getLocalTime(addDays(fromTime, dayOffset), quietHours.startMinute);
    const endTime = getLocalTime(addDays(fromTime, dayOffset + endDayOffset), quietHours.endMinute);
    // An interval inside the hour that DST skips is empty.
    if (endTime > fromTime && endTime > startTime) {
      intervals.push({ startTime, endTime });
    }
  }
  return intervals;
}

/** Returns null when `time` is outside quiet hours. */
export function findQuietInterval(
  quietHours: QuietHours | null,
  time: number,
): TimeInterval | null {
  return listQuietIntervals(quietHours, time, 0).find(({ startTime }) => startTime <= time) ?? null;
}
