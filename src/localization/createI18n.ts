import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { DeviceLocale } from '../domain/platform/device';
import { type Language, LANGUAGES, type Preferences } from '../domain/preferences/preferences';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
    strictKeyChecks: true;
  }
}

const FALLBACK_LANGUAGE = 'en';

export function resolveLanguage(preference: Preferences['language'], { languageCode }: DeviceLocale): Language {
  if (preference !== 'system') return preference;
  return LANGUAGES.find((language) => language === languageCode) ?? FALLBACK_LANGUAGE;
}

/** Returns an initialized instance that shares no state with any other. */
export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: { en: { translation: en } },
    initAsync: false,
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return i18n;
}
