// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from '../domain/types';
import type { SystemClient } from '../platform';
import { de } from './de';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    resources: { en: { translation: en }, de: { translation: de } },
    initAsync: false,
    // Views render text as text. Code that builds HTML escapes the whole translated string.
    interpolation: { escapeValue: false },
  });
  return i18n;
}

/** The first of `languageCodes` that the app speaks, or English. */
export function selectLanguage(languageCodes: readonly string[]): Language {
  return languageCodes.find((code) => code === 'en' || code === 'de') ?? 'en';
}

export function applyLanguage(
  i18n: I18n,
  setting: Language | 'system',
  system: Pick<SystemClient, 'getLanguageCodes'>,
): void {
  const language = setting === 'system' ? selectLanguage(system.getLanguageCodes()) : setting;
  if (language !== i18n.language) {
    void i18n.changeLanguage(language);
  }
}
