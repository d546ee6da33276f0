import { schemaTables } from '../../backup/schemaTables';
import type { Sql } from '../../db/database';
import { SCHEMA_VERSION } from '../../db/migrate';

let tables: ReturnType<typeof schemaTables> | undefined;

/** Every row of every table, in a form that compares across engines. */
export async function dump(sql: Sql, leftOut: string[] = []) {
  const rowsByTable: Record<string, string[]> = {};
  for (const { name, columns } of await (tables ??= schemaTables(SCHEMA_VERSION))) {
    if (leftOut.includes(name)) continue;
    const rows = await sql
      .selectFrom(name as never)
      .select(columns as never)
      .execute();
    rowsByTable[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return rowsByTable;
}
