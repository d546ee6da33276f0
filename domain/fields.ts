import { z } from 'zod';

/** ISO 8601 in UTC with milliseconds. Every instant has this one form, so instants compare as text. */
export type Instant = string;
/** YYYY-MM-DD in the company's time zone. */
export type LocalDate = string;

export const idSchema = z.guid();
export const localDateSchema = z.iso.date();
export const instantSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((text) => (text.length === 24 && text.endsWith('Z') ? text : new Date(text).toISOString()))
  .length(24);

export const LANGUAGES = ['en', 'fr'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;
