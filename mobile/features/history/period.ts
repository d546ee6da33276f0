import { localDateSchema, type Language, type LocalDate } from '@domain/fields';
import { monthOf, weekOf, type DateRange } from '@domain/time/calendar';
import { formatDate } from '@domain/time/format';

export const PERIOD_KINDS = ['week', 'month'] as const;
export type PeriodKind = (typeof PERIOD_KINDS)[number];

export const periodOf = (kind: PeriodKind, date: LocalDate): DateRange => (kind === 'week' ? weekOf : monthOf)(date);

/** A date from an address, which may hold anything. */
export const dateOr = (fallback: LocalDate, param: unknown): LocalDate =>
  localDateSchema.safeParse(param).data ?? fallback;

/** "4 – 10 January", with the year when it is not this one. */
export function rangeLabel({ from, to }: DateRange, today: LocalDate, language: Language): string {
  const year = to.slice(0, 4) === today.slice(0, 4) ? '' : ` ${to.slice(0, 4)}`;
  const last = formatDate(to, 'dayAndMonth', language) + year;
  if (from === to) return last;
  return `${formatDate(from, from.slice(0, 7) === to.slice(0, 7) ? 'day' : 'dayAndMonth', language)} – ${last}`;
}
