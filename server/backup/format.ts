import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { z } from 'zod';
import { SCHEMA_VERSION } from '../db/migrate';
import type { Table } from './schemaTables';

// A backup is gzipped lines of JSON: a header, then each table followed by its rows, then END_LINE.

export const FORMAT = 'field-service-staff backup';
export const END_LINE = '{"end":true}';

const headerSchema = z.object({ format: z.literal(FORMAT), schemaVersion: z.int().min(1), createdAt: z.string() });
export type Header = z.infer<typeof headerSchema>;

/** Binary values are in base64. */
export type Row = (string | number | null)[];
export type Entry = Header | Table | Row;

const MAX_HEADER_CHARACTERS = 1_024;

async function* textOf(file: string): AsyncGenerator<string> {
  // The pipeline passes a failure on to the stream that is read here.
  yield* pipeline(createReadStream(file), createGunzip({ chunkSize: 256 * 1024 }), () => undefined).setEncoding('utf8');
}

function parseHeader(start: string): Header | undefined {
  try {
    return headerSchema.parse(JSON.parse(start.slice(0, start.indexOf('\n'))));
  } catch {
    return undefined;
  }
}

/** Reads the whole file, so that gzip's checksum is verified before any database is touched. */
export async function checkBackup(file: string): Promise<Header> {
  const refuse = (why: string): Error => new Error(`${file} ${why}. Nothing was changed.`);
  const ending = `\n${END_LINE}\n`;
  let [start, end] = ['', ''];
  try {
    for await (const text of textOf(file)) {
      start += text.slice(0, MAX_HEADER_CHARACTERS - start.length);
      if (start.length === MAX_HEADER_CHARACTERS && !parseHeader(start)) break;
      end = (end + text.slice(-ending.length)).slice(-ending.length);
    }
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === 'ENOENT') throw refuse('does not exist');
    throw refuse(code?.startsWith('Z_') ? 'is damaged, cut short or not a backup' : `cannot be read (${code})`);
  }
  const header = parseHeader(start);
  if (!header) throw refuse('is damaged or not a backup');
  if (header.schemaVersion > SCHEMA_VERSION) throw refuse('was written by a newer release. Upgrade the server first');
  if (end !== ending) throw refuse('is cut short');
  return header;
}

/** The tables and rows of a checked backup, in groups of bounded size. */
export async function* readEntries(file: string): AsyncGenerator<(Table | Row)[]> {
  let unfinished = '';
  for await (const text of textOf(file)) {
    const lines = (unfinished + text).split('\n');
    unfinished = lines.pop() ?? '';
    const entries = lines.filter((line) => line !== END_LINE).map((line) => JSON.parse(line) as Entry);
    yield entries.filter((entry): entry is Table | Row => !('format' in entry));
  }
}
