import { LANGUAGES, type Language } from '@domain/fields';
import { getLocales } from 'expo-localization';

/** Each in its own language, so that somebody lost in the other one finds theirs. */
export const languageNames: Record<Language, string> = { fr: 'Français', en: 'English' };

/** The first of the phone's preferred languages that the app speaks. */
export function deviceLanguage(): Language {
  const spoken = getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((code) => code === languageCode));
  return spoken[0] ?? 'en';
}
