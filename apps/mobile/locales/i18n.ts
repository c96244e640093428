import { LANGUAGES, type Language } from '@ovens/domain';
import { getLocales } from 'expo-localization';
import i18n from 'i18next';
import { initReactI18next } from 'react-i18next';
import { shell } from '@/platform/shell';
import { usePreferences } from '@/store/preferences';
import { useSession } from '@/store/session';
import { en } from './en';
import { es } from './es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Someone whose session was ended for them reads why in their own language. After that, sign-in is in the device's. */
function currentLanguage(): Language {
  const { signedIn, ended, profile } = useSession.getState();
  const reader = signedIn || ended ? profile : null;
  const language = (reader && usePreferences.getState().languages[reader.id]) ?? 'system';
  if (language !== 'system') return language;
  return getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((known) => known === languageCode))[0] ?? 'en';
}

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: currentLanguage(),
  initAsync: false,
  interpolation: { escapeValue: false }
});

function follow(): void {
  const language = currentLanguage();
  shell.setLanguage(language);
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

usePreferences.subscribe(follow);
useSession.subscribe(follow);
