import { existsSync, statSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { toInstant } from '@domain/time/instants';
import type { Engine, Sql } from '../db/database';
import { storedVersion } from '../db/migrate';
import { connect, DATABASE_FILE, type DatabaseLocation } from '../db/openDatabase';
import type { RowCounts } from './contents';
import { END_LINE, FORMAT, type Entry, type Row } from './format';
import { hasAccounts } from './hasAccounts';
import { schemaTables } from './schemaTables';
import { inSnapshot, streamRows } from './snapshot';
import { writeWhole } from './writeWhole';

const CHUNK_CHARACTERS = 256 * 1024;
/** Most of the bytes are PNG images, which more effort would not shrink. */
const GZIP = { level: 3, chunkSize: 256 * 1024 };

const lineOf = (entry: Entry): string => `${JSON.stringify(entry)}\n`;
const portable = (value: unknown): unknown => (Buffer.isBuffer(value) ? value.toString('base64') : value);

async function* backupText(sql: Sql, engine: Engine, counts: RowCounts): AsyncGenerator<string> {
  const schemaVersion = await storedVersion(sql);
  let text = lineOf({ format: FORMAT, schemaVersion, createdAt: toInstant(Date.now()) });
  for (const table of await schemaTables(schemaVersion)) {
    text += lineOf(table);
    let count = 0;
    for await (const row of streamRows(sql, engine, table)) {
      text += lineOf(table.columns.map((column) => portable(row[column])) as Row);
      count += 1;
      if (text.length < CHUNK_CHARACTERS) continue;
      yield text;
      text = '';
    }
    counts[table.name] = count;
  }
  yield `${text}${END_LINE}\n`;
}

function checkDestination(file: string, overwrite: boolean): void {
  if (basename(file).startsWith(DATABASE_FILE)) throw new Error(`${file} is the name of the database. Choose another.`);
  const existing = statSync(file, { throwIfNoEntry: false });
  if (existing && !existing.isFile()) throw new Error(`${file} is not a file. Name the file to write.`);
  if (existing && !overwrite) throw new Error(`${file} already exists. Choose another name, or add --overwrite.`);
}

/** Writes one moment of the company to `file`. It changes nothing in the database, not even its schema version. */
export async function backUp(location: DatabaseLocation, file: string, { overwrite = false } = {}): Promise<RowCounts> {
  const { databaseUrl, dataDir = '' } = location;
  const noCompany = new Error(
    databaseUrl
      ? 'The PostgreSQL database holds no company. Check DATABASE_URL. No backup was written.'
      : `${resolve(dataDir)} holds no company. Check --data. No backup was written.`,
  );
  if (!databaseUrl && !existsSync(join(dataDir, DATABASE_FILE))) throw noCompany;
  checkDestination(file, overwrite);

  const database = await connect(location);
  const counts: RowCounts = {};
  try {
    await inSnapshot(database, async (sql) => {
      if (!(await hasAccounts(sql))) throw noCompany;
      const text = backupText(sql, database.engine, counts);
      // A query left open by a failed write would block the end of the snapshot.
      await pipeline(text, createGzip(GZIP), (bytes) => writeWhole(file, bytes)).finally(() => text.return(undefined));
    });
  } finally {
    await database.close();
  }
  return counts;
}
