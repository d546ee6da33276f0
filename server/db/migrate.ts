import type { Kysely } from 'kysely';
import type { Database, Engine } from './database';
import { createAccounts } from './migrations/createAccounts';
import { createMessaging } from './migrations/createMessaging';
import { createSchedule } from './migrations/createSchedule';
import { createSignIn } from './migrations/createSignIn';
import { createWork } from './migrations/createWork';

export type Migration = (sql: Kysely<unknown>, engine: Engine) => Promise<void>;

/** Append only: a database's version is the number of these it has run. */
const MIGRATIONS: Migration[] = [createAccounts, createSignIn, createWork, createSchedule, createMessaging];

export const SCHEMA_VERSION = MIGRATIONS.length;

/**
 * Brings the schema up to date in one transaction. Kysely's own Migrator runs SQLite migrations outside any
 * transaction, so a kill or a second process could leave one half done.
 */
export async function migrate(database: Database): Promise<void> {
  await database.write('company', async (sql) => {
    await sql.schema
      .createTable('settings')
      .ifNotExists()
      .addColumn('name', 'text', (column) => column.primaryKey())
      .addColumn('value', 'text', (column) => column.notNull())
      .execute();
    const stored = await sql
      .selectFrom('settings')
      .select('value')
      .where('name', '=', 'schemaVersion')
      .executeTakeFirst();
    const version = Number(stored?.value ?? 0);
    if (version > SCHEMA_VERSION) {
      throw new Error(
        `This database was written by a newer release (format ${version}; this one reads up to ${SCHEMA_VERSION}). Upgrade the server. Nothing was changed.`,
      );
    }
    if (version === SCHEMA_VERSION) return;
    for (const migration of MIGRATIONS.slice(version)) await migration(sql as Kysely<unknown>, database.engine);
    const value = String(SCHEMA_VERSION);
    await sql
      .insertInto('settings')
      .values({ name: 'schemaVersion', value })
      .onConflict((onConflict) => onConflict.column('name').doUpdateSet({ value }))
      .execute();
  });
}
