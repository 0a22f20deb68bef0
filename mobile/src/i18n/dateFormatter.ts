import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { ja } from 'date-fns/locale/ja';
import { ko } from 'date-fns/locale/ko';
import { ptBR } from 'date-fns/locale/pt-BR';
import { ru } from 'date-fns/locale/ru';
import { tr } from 'date-fns/locale/tr';
import { zhCN } from 'date-fns/locale/zh-CN';
import type { Language } from '../domain/settings';

type DatePatterns = {
  locale: Locale;
  monthDay: string;
  monthYear: string;
  weekdayDate: string;
  time12Hour: string;
  dateTimeSeparator: string;
};

const EUROPEAN_PATTERNS = {
  monthDay: 'd MMM',
  monthYear: 'LLL y',
  weekdayDate: 'EEEE, d MMM',
  time12Hour: 'h:mm a',
  dateTimeSeparator: ', ',
};

const HAN_PATTERNS = {
  monthDay: 'M月d日',
  monthYear: 'y年M月',
  weekdayDate: 'M月d日 EEEE',
  time12Hour: 'ah:mm',
  dateTimeSeparator: ' ',
};

const DATE_PATTERNS: Record<Language, DatePatterns> = {
  en: { ...EUROPEAN_PATTERNS, locale: enUS, monthDay: 'MMM d', weekdayDate: 'EEEE, MMM d' },
  es: { ...EUROPEAN_PATTERNS, locale: es },
  de: { ...EUROPEAN_PATTERNS, locale: de, monthDay: 'd. MMM', weekdayDate: 'EEEE, d. MMM' },
  fr: { ...EUROPEAN_PATTERNS, locale: fr, weekdayDate: 'EEEE d MMM' },
  pt: { ...EUROPEAN_PATTERNS, locale: ptBR },
  tr: { ...EUROPEAN_PATTERNS, locale: tr, weekdayDate: 'd MMM EEEE' },
  ru: { ...EUROPEAN_PATTERNS, locale: ru },
  ja: { ...HAN_PATTERNS, locale: ja },
  ko: {
    locale: ko,
    monthDay: 'M월 d일',
    monthYear: 'y년 M월',
    weekdayDate: 'M월 d일 EEEE',
    time12Hour: 'a h:mm',
    dateTimeSeparator: ' ',
  },
  'zh-Hans': { ...HAN_PATTERNS, locale: zhCN },
};

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Every method takes epoch ms and formats in the device's time zone. Examples are in English. */
export type DateFormatter = {
  /** `14:32`, or `2:32 PM` on a 12-hour device. */
  formatClockTime(time: number): string;
  /** `Jan 8` */
  formatMonthDay(time: number): string;
  /** `Jan` */
  formatMonth(time: number): string;
  /** `Jan 2027` */
  formatMonthYear(time: number): string;
  /** `Jan 8, 2027` */
  formatFullDate(time: number): string;
  /** `Friday, Jan 8`, capitalized in every language for use as a heading. */
  formatWeekdayDate(time: number): string;
  /** `Jan 8, 14:32` */
  formatDateTime(time: number): string;
  /** The clock time, preceded by the date when `time` is not on the day of `now`. */
  formatTimestamp(time: number, now: number): string;
};

export function createDateFormatter(language: Language, uses24HourClock: boolean): DateFormatter {
  const { locale, monthDay, monthYear, weekdayDate, time12Hour, dateTimeSeparator } =
    DATE_PATTERNS[language];
  const clockTime = uses24HourClock ? 'HH:mm' : time12Hour;
  const dateTime = `${monthDay}${dateTimeSeparator}${clockTime}`;
  return {
    formatClockTime: time => format(time, clockTime, { locale }),
    formatMonthDay: time => format(time, monthDay, { locale }),
    formatMonth: time => format(time, 'LLL', { locale }),
    formatMonthYear: time => format(time, monthYear, { locale }),
    formatFullDate: time => format(time, 'PP', { locale }),
    formatWeekdayDate: time => capitalizeText(format(time, weekdayDate, { locale })),
    formatDateTime: time => format(time, dateTime, { locale }),
    formatTimestamp: (time, now) =>
      format(time, isSameDay(time, now) ? clockTime : dateTime, { locale }),
  };
}
