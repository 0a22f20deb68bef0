import {
  DAY_MS,
  MINUTE_MS,
  TIMEFRAME_DURATIONS_MS,
  type Candle,
  type Timeframe,
} from '@goldwick/market-data';

/** Fits the widest labels: "12:00 PM", "12月28日" and "28 февр.". */
export const TIME_LABEL_WIDTH = 60;

const DAYS_PER_MONTH = 30;
const UNIT_DURATIONS_MS = { minute: MINUTE_MS, day: DAY_MS, month: DAYS_PER_MONTH * DAY_MS };

type Interval = { unit: keyof typeof UNIT_DURATIONS_MS; count: number };

const LONGEST_INTERVAL: Interval = { unit: 'month', count: 60 };
const INTERVALS: Interval[] = [
  ...[5, 10, 15, 30, 60, 120, 180, 240, 360, 720].map(count => ({
    unit: 'minute' as const,
    count,
  })),
  ...[1, 2, 4, 7, 14].map(count => ({ unit: 'day' as const, count })),
  ...[1, 2, 3, 6, 12, 24].map(count => ({ unit: 'month' as const, count })),
];

export type TimeLabel = {
  /** Index of the labelled candle. */
  index: number;
  /** As `getDisplayTime` returns it. */
  time: number;
  /** The largest calendar unit that begins with this candle. */
  unit: 'time' | 'day' | 'month' | 'year';
};

export function isIntraday(timeframe: Timeframe): boolean {
  return TIMEFRAME_DURATIONS_MS[timeframe] < DAY_MS;
}

/**
 * Returns the time to format in the device's zone. A daily or longer candle opens at 00:00 UTC,
 * which is the previous day west of Greenwich, so it is moved to local midnight of its UTC date.
 */
export function getDisplayTime(openTime: number, timeframe: Timeframe): number {
  if (isIntraday(timeframe)) {
    return openTime;
  }
  const date = new Date(openTime);
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate()).getTime();
}

function getNextMultiple(value: number, step: number): number {
  return (Math.floor(value / step) + 1) * step;
}

function getNextLocalBoundary(date: Date, { unit, count }: Interval): Date {
  const year = date.getFullYear();
  const month = date.getMonth();
  if (unit === 'minute') {
    const minuteOfDay = getNextMultiple(date.getHours() * 60 + date.getMinutes(), count);
    return new Date(year, month, date.getDate(), 0, minuteOfDay);
  }
  if (unit === 'month') {
    return new Date(year, getNextMultiple(year * 12 + month, count) - year * 12);
  }
  // Day intervals restart on the 1st, and a month's remainder joins its last interval.
  const dayOffset = getNextMultiple(date.getDate() - 1, count);
  const isRemainder = count > 1 && dayOffset + count > DAYS_PER_MONTH;
  return isRemainder ? new Date(year, month + 1) : new Date(year, month, dayOffset + 1);
}

/** Returns the earliest open time that belongs to a later interval than `openTime`. */
function getNextBoundaryTime(openTime: number, timeframe: Timeframe, interval: Interval): number {
  const boundary = getNextLocalBoundary(new Date(getDisplayTime(openTime, timeframe)), interval);
  return isIntraday(timeframe)
    ? boundary.getTime()
    : Date.UTC(boundary.getFullYear(), boundary.getMonth(), boundary.getDate());
}

function getLabelUnit(date: Date, previousDate: Date, interval: Interval): TimeLabel['unit'] {
  if (interval.unit === 'month') {
    return date.getFullYear() === previousDate.getFullYear() ? 'month' : 'year';
  }
  return date.toDateString() === previousDate.toDateString() ? 'time' : 'day';
}

/** Labels the first candle after each calendar boundary, at least `TIME_LABEL_WIDTH` apart. */
export function listTimeLabels(
  candles: readonly Candle[],
  timeframe: Timeframe,
  candleSpacing: number,
): TimeLabel[] {
  const minIndexDistance = TIME_LABEL_WIDTH / candleSpacing;
  const minDurationMs = Math.ceil(minIndexDistance) * TIMEFRAME_DURATIONS_MS[timeframe];
  const interval =
    INTERVALS.find(({ unit, count }) => count * UNIT_DURATIONS_MS[unit] >= minDurationMs) ??
    LONGEST_INTERVAL;

  const labels: TimeLabel[] = [];
  let boundaryTime = -Infinity;
  candles.forEach(({ openTime }, index) => {
    if (openTime < boundaryTime) {
      return;
    }
    boundaryTime = getNextBoundaryTime(openTime, timeframe, interval);
    const previousCandle = candles[index - 1];
    const previousLabelIndex = labels.at(-1)?.index ?? -Infinity;
    if (previousCandle && index - previousLabelIndex >= minIndexDistance) {
      const time = getDisplayTime(openTime, timeframe);
      const previousDate = new Date(getDisplayTime(previousCandle.openTime, timeframe));
      labels.push({ index, time, unit: getLabelUnit(new Date(time), previousDate, interval) });
    }
  });
  return labels;
}
