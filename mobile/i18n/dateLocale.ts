import type { Locale } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import type { Language } from './languages';

/** British English puts the day first and starts weeks on Monday, as French does. */
export const dateLocales: Record<Language, Locale> = { en: enGB, fr };
