import { LANGUAGES, type Language } from '@ovens/domain';
import { getLocales } from 'expo-localization';
import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import { shell } from '@/platform/shell';
import { usePreferences, type Preferences } from '@/store/preferences';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

function languageFor({ language }: Preferences): Language {
  if (language !== 'system') return language;
  return getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((known) => known === languageCode))[0] ?? 'en';
}

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: languageFor(usePreferences.getState()),
  initAsync: false,
  interpolation: { escapeValue: false }
});

usePreferences.subscribe((preferences) => {
  const language = languageFor(preferences);
  shell.setLanguage(language);
  if (language !== i18n.language) void i18n.changeLanguage(language);
});
