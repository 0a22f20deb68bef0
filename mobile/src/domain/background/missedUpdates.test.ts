import { hasMissedUpdates } from './missedUpdates';

const CLASSIC = { mode: 'classic', intervalMinutes: 15, hasActiveAlerts: true } as const;
const OVERNIGHT = { startMinute: 23 * 60, endMinute: 7 * 60 };

function buildGap(start: string, end: string) {
  return { startTime: Date.parse(start), endTime: Date.parse(end) };
}

test.each([
  ['classic', 15, true, '13:00', false],
  ['classic', 15, true, '13:01', true],
  ['classic', 300, true, '22:30', false],
  ['classic', 300, true, '22:31', true],
  ['aggressive', 15, true, '12:10', false],
  ['aggressive', 15, true, '12:11', true],
  ['aggressive', 15, false, '13:00', false],
] as const)(
  '%s mode, %i minutes, hasActiveAlerts %s: a gap from 12:00 to %s gives %s',
  (mode, intervalMinutes, hasActiveAlerts, end, expected) => {
    const gap = buildGap('2027-01-08T12:00', `2027-01-08T${end}`);

    expect(hasMissedUpdates(gap, { mode, intervalMinutes, hasActiveAlerts }, null)).toBe(expected);
  },
);

test('does not count quiet hours', () => {
  const gap = buildGap('2027-01-08T22:45', '2027-01-09T07:15');

  expect(hasMissedUpdates(gap, CLASSIC, OVERNIGHT)).toBe(false);
});

test('counts the time on both sides of quiet hours', () => {
  const gap = buildGap('2027-01-08T22:15', '2027-01-09T07:45');

  expect(hasMissedUpdates(gap, CLASSIC, OVERNIGHT)).toBe(true);
});

test('returns false when the clock was set back', () => {
  const gap = buildGap('2027-01-08T12:00', '2027-01-05T12:00');

  expect(hasMissedUpdates(gap, CLASSIC, OVERNIGHT)).toBe(false);
});
