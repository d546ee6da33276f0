import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';
import type { Language, LocalDate } from '../fields';

const LOCALES = { en: enGB, fr };

const DATE_STYLES = {
  full: 'EEEE d MMMM yyyy',
  weekdayAndMonth: 'EEEE d MMMM',
  short: 'EEE d MMM',
  dayAndMonth: 'd MMMM',
  day: 'd',
  weekday: 'EEE',
  weekdayName: 'EEEE',
  month: 'MMMM yyyy',
  numeric: 'dd/MM/yyyy',
};
export type DateStyle = keyof typeof DATE_STYLES;

export function formatDate(date: LocalDate, style: DateStyle, language: Language): string {
  const text = format(parseISO(date), DATE_STYLES[style], { locale: LOCALES[language] });
  return language === 'fr' ? text.replace(/(^| )1 /, '$11er ') : text;
}

/** "50 min", "7 h", "13 h 30": the same in both languages. */
export function formatMinutes(minutes: number): string {
  if (minutes < 60) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hours : `${hours} ${String(minutes % 60).padStart(2, '0')}`;
}
