import { getLocales } from 'expo-localization';

/** A language with the device's country, such as `es-MX`, which decides how dates and numbers are written. */
export const localeFor = (language: string) =>
  getLocales().find(({ languageCode }) => languageCode === language)?.languageTag ?? language;
