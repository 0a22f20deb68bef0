import { createInstance, type ResourceKey, type TFunction } from 'i18next';
import type { Language } from '../domain/settings';
import en from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// Metro's inline requires evaluate a language file only when its function is called.
const RESOURCE_LOADERS: Partial<Record<Language, () => ResourceKey>> = { en: () => en };

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Translations are drawn as text and never parsed as markup.
  interpolation: { escapeValue: false },
});

export function loadTranslator(language: Language): TFunction {
  if (!i18n.hasResourceBundle(language, 'translation')) {
    i18n.addResourceBundle(language, 'translation', RESOURCE_LOADERS[language]?.() ?? {});
  }
  return i18n.getFixedT(language);
}
