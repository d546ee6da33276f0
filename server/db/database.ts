import type { Kysely } from 'kysely';
import type { Tables } from './tables';

export type Sql = Kysely<Tables>;
export type Engine = 'sqlite' | 'postgres';

/** Writes on one person's records take turns. A write on the company waits for all others. */
export type WriteLock = { userId: string } | 'company';

export interface Database {
  engine: Engine;
  /** For reads. Never use it inside `write`: on SQLite it waits for that same write. */
  sql: Sql;
  /** Runs `work` atomically, and resolves once its changes are on disk. `work` awaits nothing but its own queries. */
  write<Result>(lock: WriteLock, work: (sql: Sql) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}
