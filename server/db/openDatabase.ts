import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Database } from './database';
import { migrate } from './migrate';
import { openSqlite } from './sqlite';

export const DATABASE_FILE = 'company.sqlite';

/** PostgreSQL when `databaseUrl` is set, else SQLite in `dataDir`, else SQLite in memory. */
export interface DatabaseLocation {
  databaseUrl?: string;
  dataDir?: string;
}

async function connect({ databaseUrl, dataDir }: DatabaseLocation): Promise<Database> {
  if (databaseUrl) return (await import('./postgres')).openPostgres(databaseUrl);
  if (!dataDir) return openSqlite(':memory:');
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return openSqlite(join(dataDir, DATABASE_FILE));
}

export async function openDatabase(location: DatabaseLocation): Promise<Database> {
  const database = await connect(location);
  try {
    await migrate(database);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
