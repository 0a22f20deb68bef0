import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../quietHours';

export const HALF_DAY_MINUTES = MINUTES_PER_DAY / 2;

type ClockParts = { hourText: string; minuteText: string; isPm: boolean };

/** Wraps at midnight in both directions. */
export function shiftMinuteOfDay(minuteOfDay: number, offsetMinutes: number): number {
  return (minuteOfDay + offsetMinutes + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

export function getClockParts(minuteOfDay: number, uses24HourClock: boolean): ClockParts {
  const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  return {
    hourText: uses24HourClock ? String(hour).padStart(2, '0') : String(hour % 12 || 12),
    minuteText: String(minuteOfDay % MINUTES_PER_HOUR).padStart(2, '0'),
    isPm: minuteOfDay >= HALF_DAY_MINUTES,
  };
}
