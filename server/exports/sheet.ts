import { pipeline, Readable } from 'node:stream';
import { stringify } from 'csv-stringify';
import type { Instant, Language } from '@domain/fields';
import { dateAt, timeAt } from '@domain/time/calendar';
import { createHoursColumn } from '@domain/totals/decimalHours';
import type { CountedPage } from './countedPages';

export type Row = (string | number | undefined)[];

export interface SheetStyle {
  language: Language;
  timeZone: string;
}

/** A header, then the rows that the pages give. */
export type Sheet = (pages: AsyncIterable<CountedPage>, style: SheetStyle) => AsyncGenerator<Row>;

const SEPARATORS = { en: { field: ',', decimal: '.' }, fr: { field: ';', decimal: ',' } };

/** A spreadsheet set to the other language's separator would split here, and find a formula. */
const FORMULA_AFTER_SEPARATOR = /[,;\t]\s*[=+\-@]/;

export function dateTimeCell(instant: Instant | undefined, { timeZone }: SheetStyle): string | undefined {
  return instant && `${dateAt(instant, timeZone)} ${timeAt(instant, timeZone)}`;
}

/** Gives a duration's two cells: exact minutes, and decimal hours that add up down the column. */
export function createDurationCells({ language }: SheetStyle): (minutes: number | undefined) => Row {
  const hoursOf = createHoursColumn();
  return (minutes) =>
    minutes === undefined
      ? [undefined, undefined]
      : [minutes, hoursOf(minutes).toFixed(2).replace('.', SEPARATORS[language].decimal)];
}

/** A failure on the way destroys the stream, so a download is never cut short in silence. */
export function csvStream(rows: AsyncIterable<Row>, language: Language, onError: (error: Error) => void): Readable {
  const csv = stringify({
    delimiter: SEPARATORS[language].field,
    record_delimiter: 'windows',
    // Excel reads accents wrongly without it, in any language.
    bom: true,
    escape_formulas: true,
    quoted_match: [FORMULA_AFTER_SEPARATOR, /[\r\n]/],
  });
  return pipeline(Readable.from(rows), csv, (error) => {
    if (error && error.code !== 'ERR_STREAM_PREMATURE_CLOSE') onError(error);
  });
}
