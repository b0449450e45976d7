import 'intl-pluralrules';
import { formatNumber, type Language, LANGUAGES } from '@poultry-market/domain';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { readPreference, writePreference } from '@/lib/storage/preferences';
import { ar } from '@/locales/ar';
import { en } from '@/locales/en';
import { fr } from '@/locales/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const PREFERENCE = 'language';

function isLanguage(code: unknown): code is Language {
  return LANGUAGES.some((language) => language === code);
}

function startingLanguage(): Language {
  const wanted = [readPreference(PREFERENCE), getLocales()[0]?.languageCode];
  return wanted.find(isLanguage) ?? 'ar';
}

export const i18n = createInstance();

void i18n.init({
  lng: startingLanguage(),
  fallbackLng: false,
  initAsync: false,
  resources: { ar: { translation: ar }, fr: { translation: fr }, en: { translation: en } },
  // The result is only ever put in a Text, never parsed as markup.
  interpolation: { escapeValue: false },
});
// In place of Intl, whose output differs from phone to phone.
i18n.services.formatter?.add('number', (count: number, language) =>
  formatNumber(count, language as Language),
);

export function currentLanguage(): Language {
  return i18n.language as Language;
}

export function chooseLanguage(language: Language): void {
  writePreference(PREFERENCE, language);
  void i18n.changeLanguage(language);
}
