import 'intl-pluralrules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { DeviceLocale } from '../domain/platform/device';
import { type Language, LANGUAGES, type Preferences } from '../domain/preferences/preferences';
import { de } from './locales/de';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';
import { pt } from './locales/pt';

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
    resources: {
      de: { translation: de },
      en: { translation: en },
      es: { translation: es },
      fr: { translation: fr },
      pt: { translation: pt },
    },
    initAsync: false,
    interpolation: { escapeValue: false, skipOnVariables: true },
  });
  return i18n;
}
