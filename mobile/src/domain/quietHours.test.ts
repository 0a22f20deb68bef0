import { execFileSync } from 'node:child_process';
import { findQuietInterval, listQuietIntervals, quietHoursSchema } from './quietHours';

const OVERNIGHT = { startMinute: 23 * 60, endMinute: 7 * 60 };
const DAYTIME = { startMinute: 9 * 60, endMinute: 17 * 60 };

/** Uses a child process, because a test cannot change the time zone of Jest's own. */
function listIntervalsInZone(timeZone: string, quietHours, fromTime: string) {
  const script = `
    const { listQuietIntervals } = require('./quietHours');
    const intervals = listQuietIntervals(${JSON.stringify(quietHours)}, ${Date.parse(fromTime)}, 1);
    console.log(JSON.stringify(intervals));`;
  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    cwd: __dirname,
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
  return JSON.parse(output).map(({ startTime, endTime }) =>
    [startTime, endTime].map(time => new Date(time).toISOString().replace(':00.000', '')),
  );
}

test.each([
  ['2027-01-08T22:59:59', false],
  ['2027-01-08T23:00:00', true],
  ['2027-01-09T00:00:00', true],
  ['2027-01-09T06:59:59', true],
  ['2027-01-09T07:00:00', false],
])('23:00-07:00 contains local time %s: %s', (localTime, expected) => {
  expect(findQuietInterval(OVERNIGHT, Date.parse(localTime)) !== null).toBe(expected);
});

test.each([
  ['2027-01-08T08:59:59', false],
  ['2027-01-08T09:00:00', true],
  ['2027-01-08T17:00:00', false],
  ['2027-01-09T00:00:00', false],
])('09:00-17:00 contains local time %s: %s', (localTime, expected) => {
  expect(findQuietInterval(DAYTIME, Date.parse(localTime)) !== null).toBe(expected);
});

test('after midnight, finds the interval that started the day before', () => {
  expect(findQuietInterval(OVERNIGHT, Date.parse('2027-01-01T03:00'))).toEqual({
    startTime: Date.parse('2026-12-31T23:00'),
    endTime: Date.parse('2027-01-01T07:00'),
  });
});

test('an end of 00:00 is the following midnight', () => {
  const quietHours = { startMinute: 22 * 60, endMinute: 0 };

  const interval = findQuietInterval(quietHours, Date.parse('2027-01-08T23:30'));

  expect(interval?.endTime).toBe(Date.parse('2027-01-09T00:00'));
});

test('lists no interval when quietHours is null', () => {
  expect(listQuietIntervals(null, 0, 14)).toEqual([]);
});

test.each([
  { startMinute: 420, endMinute: 420 },
  { startMinute: 1440, endMinute: 420 },
  { startMinute: -1, endMinute: 420 },
])('refuses %j', quietHours => {
  expect(quietHoursSchema.safeParse(quietHours).success).toBe(false);
});

test('23:00-07:00 lasts seven hours when DST starts', () => {
  const [interval] = listIntervalsInZone('Europe/Berlin', OVERNIGHT, '2027-03-27T12:00Z');

  expect(interval).toEqual(['2027-03-27T22:00Z', '2027-03-28T05:00Z']);
});

test('23:00-07:00 lasts nine hours when DST ends', () => {
  const [interval] = listIntervalsInZone('Europe/Berlin', OVERNIGHT, '2027-10-30T12:00Z');

  expect(interval).toEqual(['2027-10-30T21:00Z', '2027-10-31T06:00Z']);
});

test('omits the day on which DST skips the whole interval', () => {
  const quietHours = { startMinute: 2 * 60 + 30, endMinute: 3 * 60 };

  const intervals = listIntervalsInZone('Europe/Berlin', quietHours, '2027-03-27T23:30Z');

  expect(intervals).toEqual([['2027-03-29T00:30Z', '2027-03-29T01:00Z']]);
});

test('starts when the clock jumps past a start that DST skips', () => {
  const quietHours = { startMinute: 2 * 60 + 30, endMinute: 7 * 60 };

  const [interval] = listIntervalsInZone('Europe/Berlin', quietHours, '2027-03-27T23:30Z');

  expect(interval).toEqual(['2027-03-28T01:00Z', '2027-03-28T05:00Z']);
});

test.each([
  ['America/New_York', ['2027-01-09T04:00Z', '2027-01-09T12:00Z']],
  ['Asia/Kathmandu', ['2027-01-08T17:15Z', '2027-01-09T01:15Z']],
])('follows local time after a change to %s', (timeZone, expected) => {
  const [interval] = listIntervalsInZone(timeZone, OVERNIGHT, '2027-01-08T15:00Z');

  expect(interval).toEqual(expected);
});
