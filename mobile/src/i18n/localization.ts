import type { TFunction } from 'i18next';
import { createNumberFormatter, type NumberFormatter } from '../domain/numbers/numberFormatter';
import { LANGUAGES, type Language } from '../domain/settings';
import type { DeviceLocale } from '../platform/Device';
import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { i18n } from './translations';

/** `locale` is the BCP 47 tag that numbers are formatted and parsed in. */
export type Formatter = NumberFormatter & DateFormatter & { locale: string };

export type Localization = { language: Language; t: TFunction; formatter: Formatter };

function findLanguage(languageTag: string): Language | undefined {
  const [primarySubtag] = languageTag.split('-');
  return LANGUAGES.find(language => language.split('-')[0] === primarySubtag);
}

/** A null `selectedLanguage` follows the device. */
export function createLocalization(
  selectedLanguage: Language | null,
  { languageTags, uses24HourClock }: DeviceLocale,
): Localization {
  const language = selectedLanguage ?? languageTags.map(findLanguage).find(Boolean) ?? 'en';
  // The device's region decides the separators: es-MX and es-ES use opposite ones.
  const locale = languageTags.find(tag => findLanguage(tag) === language) ?? language;
  return {
    language,
    t: i18n.getFixedT(language),
    formatter: {
      locale,
      ...createNumberFormatter(locale),
      ...createDateFormatter(language, uses24HourClock),
    },
  };
}
