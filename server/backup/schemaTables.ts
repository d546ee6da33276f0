import { sql as raw } from 'kysely';
import type { Sql } from '../db/database';
import { migrateTo } from '../db/migrate';
import { openSqlite } from '../db/sqlite';

export interface Table {
  name: string;
  columns: string[];
  binaryColumns: string[];
}

async function parentsOf(sql: Sql, table: string): Promise<string[]> {
  const { rows } = await raw<{ table: string }>`select "table" from pragma_foreign_key_list(${table})`.execute(sql);
  return rows.map((row) => row.table);
}

async function parentsFirst(sql: Sql, tables: Table[]): Promise<Table[]> {
  const ordered = new Set<Table>();
  async function place(table: Table, children: Table[]): Promise<void> {
    if (children.includes(table)) throw new Error(`The table ${table.name} refers to itself, so it has no load order.`);
    const parents = await parentsOf(sql, table.name);
    for (const parent of tables.filter(({ name }) => parents.includes(name))) await place(parent, [...children, table]);
    ordered.add(table);
  }
  for (const table of tables) await place(table, []);
  return [...ordered];
}

/**
 * The tables of a schema version, each after those it refers to. They are read from a scratch database, so the
 * answer is the same for both engines, and never names another program's tables in a shared PostgreSQL database.
 */
export async function schemaTables(version: number): Promise<Table[]> {
  const scratch = openSqlite(':memory:');
  try {
    await migrateTo(version, scratch.sql, 'sqlite');
    const tables = (await scratch.sql.introspection.getTables())
      .filter(({ isView }) => !isView)
      .map(({ name, columns }) => ({
        name,
        columns: columns.map((column) => column.name),
        binaryColumns: columns.filter(({ dataType }) => /blob/i.test(dataType)).map((column) => column.name),
      }));
    return await parentsFirst(scratch.sql, tables);
  } finally {
    await scratch.close();
  }
}
