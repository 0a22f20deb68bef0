import { DAY_MS, EXCHANGE_NAMES, hasElapsed } from '@goldwick/market-data';
import { getExchangeProblem } from '../../domain/background/getExchangeProblem';
import type { TimeInterval } from '../../domain/refreshSchedule';
import { selectPausedUntil } from '../core/selectors';
import type { RootState } from '../types';

const MISSED_PROMPT_DURATION_MS = DAY_MS;

export type BackgroundStatus =
  | { kind: 'idle' }
  | ({ kind: 'missed' } & TimeInterval)
  | { kind: 'paused'; pausedUntil: number }
  | { kind: 'failing'; exchangeNames: string }
  | { kind: 'pending' }
  | { kind: 'checked'; checkedAt: number };

/** Returns the one most relevant fact about background cycles. */
export function selectBackgroundStatus(state: RootState, now: number): BackgroundStatus {
  const { gapStartTime, missedInterval, failedExchanges, lastCheckAt } = state.backgroundRuns;
  if (gapStartTime === null) {
    return { kind: 'idle' };
  }
  if (missedInterval && !hasElapsed(missedInterval.endTime, MISSED_PROMPT_DURATION_MS, now)) {
    return { kind: 'missed', ...missedInterval };
  }
  const pausedUntil = selectPausedUntil(state, now);
  if (pausedUntil !== null) {
    return { kind: 'paused', pausedUntil };
  }
  const exchangeNames = failedExchanges
    .filter(exchange => getExchangeProblem(state.exchangeStatus[exchange], now) !== null)
    .map(exchange => EXCHANGE_NAMES[exchange]);
  if (exchangeNames.length > 0) {
    return { kind: 'failing', exchangeNames: exchangeNames.join(', ') };
  }
  return lastCheckAt === null ? { kind: 'pending' } : { kind: 'checked', checkedAt: lastCheckAt };
}
