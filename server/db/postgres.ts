import { Kysely, PostgresDialect, sql as raw } from 'kysely';
import pg from 'pg';
import type { Database, Sql, WriteLock } from './database';
import type { Tables } from './tables';

const COMPANY_LOCKS = 1;
const PERSON_LOCKS = 2;

async function takeLock(transaction: Sql, lock: WriteLock): Promise<void> {
  const statement =
    lock === 'company'
      ? raw`select pg_advisory_xact_lock(${COMPANY_LOCKS}, 0)`
      : raw`select pg_advisory_xact_lock_shared(${COMPANY_LOCKS}, 0), pg_advisory_xact_lock(${PERSON_LOCKS}, hashtext(${lock.userId}))`;
  await statement.execute(transaction);
}

export function openPostgres(url: string): Database {
  const types = new pg.TypeOverrides();
  // Counts and sums come back as numbers, as they do from SQLite.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString: url, types });
  // A dropped connection fails its own query and leaves the pool; unheard, it would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  const sql = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });

  return {
    engine: 'postgres',
    sql,
    write: (lock, work) =>
      sql.transaction().execute(async (transaction) => {
        await takeLock(transaction, lock);
        return work(transaction);
      }),
    close: () => sql.destroy(),
  };
}
