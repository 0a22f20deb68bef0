import { MINUTE_MS } from '@goldwick/market-data';
import { install } from '@sinonjs/fake-timers';

/** 09:00 in Berlin, three days before its change to summer time. */
const START_TIME = Date.UTC(2027, 2, 25, 8);

export const TIME_ZONES = ['Europe/Berlin', 'Europe/London', 'Asia/Tehran'];
export const QUIET_HOURS = { startMinute: 23 * 60, endMinute: 7 * 60 };

/** Longer than the longest backoff and the simulator's longest rate limit. */
export const RECOVERY_DURATION_MS = 3 * MINUTE_MS;

/** Keeps the true time, which the exchanges follow. `Date` is the phone's clock. */
export class SoakClock {
  trueTime = START_TIME;
  private readonly phoneClock = install({ now: START_TIME, toFake: ['Date'] });
  private repeatedUntil = 0;

  constructor() {
    this.setTimeZone(TIME_ZONES[0]);
  }

  get isQuietTime() {
    const minuteOfDay = new Date().getHours() * 60 + new Date().getMinutes();
    return minuteOfDay >= QUIET_HOURS.startMinute || minuteOfDay < QUIET_HOURS.endMinute;
  }

  /** After the clock was set back, a backoff or throttle that had ended can apply once more. */
  get isRepeatingTime() {
    return Date.now() < this.repeatedUntil + RECOVERY_DURATION_MS;
  }

  advanceTime(durationMs: number) {
    this.trueTime += durationMs;
    this.phoneClock.tick(durationMs);
  }

  setPhoneClockError(errorMs: number) {
    this.repeatedUntil = Math.max(this.repeatedUntil, Date.now());
    this.phoneClock.setSystemTime(this.trueTime + errorMs);
  }

  setTimeZone(timeZone: string) {
    process.env.TZ = timeZone;
  }
}
