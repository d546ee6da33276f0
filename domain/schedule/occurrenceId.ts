import { v5 } from 'uuid';
import { localDateSchema, type LocalDate } from '../fields';

/*
 * An occurrence's id is a version 8 UUID: a hash of its repeat's id, then its date as YYYYMMDD. Phone and server
 * therefore agree on it without storing it, and it outlasts every change to the repeat.
 */
const NAMESPACE = '6f1d0c52-7b0e-4c0b-9a55-3d5f8e2a41c7';
const OCCURRENCE_ID = /^(.{14}8.{13})(\d{4})(\d\d)(\d\d)$/;

export function stemOf(repeatId: string): string {
  const hash = v5(repeatId, NAMESPACE);
  return `${hash.slice(0, 14)}8${hash.slice(15, 28)}`;
}

export function occurrenceId(stem: string, date: LocalDate): string {
  return stem + date.replace(/-/g, '');
}

/** The repeat and the date that an id stands for. An occurrence that was moved keeps its slot. */
export function slotOf(id: string): { stem: string; date: LocalDate } | undefined {
  const [, stem, ...parts] = OCCURRENCE_ID.exec(id) ?? [];
  const date = parts.join('-');
  return stem && localDateSchema.safeParse(date).success ? { stem, date } : undefined;
}
