import { getLocales } from 'expo-localization';

export const languages = (): string[] =>
  getLocales().flatMap((locale) => locale.languageCode ?? []);
