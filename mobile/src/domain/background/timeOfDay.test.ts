import { getClockParts, shiftMinuteOfDay } from './timeOfDay';

test.each([
  [1380, 60, 0],
  [0, -5, 1435],
  [415, 5, 420],
])('minute %i shifted by %i is minute %i', (minuteOfDay, offsetMinutes, expected) => {
  expect(shiftMinuteOfDay(minuteOfDay, offsetMinutes)).toBe(expected);
});

test.each([
  [5, true, { hourText: '00', minuteText: '05', isPm: false }],
  [5, false, { hourText: '12', minuteText: '05', isPm: false }],
  [720, false, { hourText: '12', minuteText: '00', isPm: true }],
  [1380, false, { hourText: '11', minuteText: '00', isPm: true }],
])('splits minute %i with uses24HourClock %s', (minuteOfDay, uses24HourClock, expected) => {
  expect(getClockParts(minuteOfDay, uses24HourClock)).toEqual(expected);
});
