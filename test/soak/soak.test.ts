import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { MINUTE_MS } from '@goldwick/market-data';
import { WIDGET_STYLES } from '../../mobile/src/domain/widgetConfig';
import { IN_PROCESS_EVENTS, RESTART_EVENTS } from './events';

const TIMEOUT_MS = 5 * MINUTE_MS;

let result: SpawnSyncReturns<string>;

// A child process, because the soak replaces the time zone and measures its own heap.
beforeAll(() => {
  result = spawnSync('npm', ['run', '--silent', 'soak', '--', '1', '0.5'], {
    encoding: 'utf8',
    timeout: TIMEOUT_MS,
  });
}, TIMEOUT_MS);

function listZeroCounts(names: string[]) {
  return names.filter(name => !new RegExp(`^${name}_count=[1-9]`, 'm').test(result.stdout));
}

test('half a simulated day ends without a violation', () => {
  const violations = result.stdout.split('\n').filter(line => line.includes(' at phone time '));

  expect({ violations, exitCode: result.status }).toEqual({ violations: [], exitCode: 0 });
});

test('every kind of event occurs', () => {
  const eventNames = Object.keys({ ...IN_PROCESS_EVENTS, ...RESTART_EVENTS });

  expect(listZeroCounts(eventNames.map(name => `event.${name}`))).toEqual([]);
});

test('the run reaches backfills, offline saves, failed writes and quiet hours', () => {
  const names = ['backfilled_alert', 'offline_arming', 'failed_write', 'quiet_cycle'];

  expect(listZeroCounts(names)).toEqual([]);
});

test('the widget oracle finds live amounts in every style', () => {
  expect(listZeroCounts(WIDGET_STYLES.map(style => `live_amount.${style}`))).toEqual([]);
});
