import { createLocalization } from './localization';

const afternoonTime = new Date(2027, 0, 8, 14, 32).getTime();

function buildDeviceLocale(...languageTags) {
  return { languageTags, uses24HourClock: true };
}

test('follows the first supported device language', () => {
  expect(createLocalization(null, buildDeviceLocale('nl-NL', 'de-AT')).language).toBe('de');
});

test('falls back to English when no device language is supported', () => {
  expect(createLocalization(null, buildDeviceLocale('nl-NL')).language).toBe('en');
});

test('formats numbers for the device region of the language', () => {
  const { formatter } = createLocalization('es', buildDeviceLocale('es-MX'));

  expect(formatter.formatFixed(69_412.5, 2)).toBe('69,412.50');
});

test('formats the time with a 12-hour clock when the device does', () => {
  const { formatter } = createLocalization('en', { languageTags: [], uses24HourClock: false });

  expect(formatter.formatClockTime(afternoonTime)).toBe('2:32 PM');
});

test('includes the date in a timestamp of another day', () => {
  const { formatter } = createLocalization('en', buildDeviceLocale());
  const nextDayTime = new Date(2027, 0, 9, 0, 1).getTime();

  expect(formatter.formatTimestamp(afternoonTime, nextDayTime)).toBe('Jan 8, 14:32');
});
