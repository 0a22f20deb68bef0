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

test.each([
  ['en-GB', 'New listings', 'Jan 8'],
  ['es-MX', 'Nuevos listados', '8 ene'],
  ['de-CH', 'Neue Listings', '8. Jan.'],
  ['fr-CA', 'Nouveaux listings', '8 janv.'],
  ['pt-BR', 'Novas listagens', '8 jan'],
  ['tr-TR', 'Yeni listelemeler', '8 Oca'],
  ['ru-RU', 'Новые листинги', '8 янв.'],
  ['ja-JP', '新規上場', '1月8日'],
  ['ko-KR', '신규 상장', '1월 8일'],
  ['zh-Hans-CN', '新币上线', '1月8日'],
])('localizes for a device set to %s', (languageTag, expectedTitle, expectedDate) => {
  const { t, formatter } = createLocalization(null, buildDeviceLocale(languageTag));

  expect(t('listings.title')).toBe(expectedTitle);
  expect(formatter.formatMonthDay(afternoonTime)).toBe(expectedDate);
});

test.each([
  ['en', 'Friday, Jan 8'],
  ['ru', 'Пятница, 8 янв.'],
  ['tr', '8 Oca Cuma'],
  ['ja', '1月8日 金曜日'],
])('formats a weekday heading in %s', (language, expected) => {
  const { formatter } = createLocalization(language, buildDeviceLocale());

  expect(formatter.formatWeekdayDate(afternoonTime)).toBe(expected);
});

test('joins a Japanese date and time without a comma', () => {
  const { formatter } = createLocalization('ja', buildDeviceLocale());

  expect(formatter.formatDateTime(afternoonTime)).toBe('1月8日 14:32');
});
