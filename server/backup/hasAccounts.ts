import type { Sql } from '../db/database';

/** A company with no account has nothing else either. The database may not even have its tables. */
export async function hasAccounts(sql: Sql): Promise<boolean> {
  const tables = await sql.introspection.getTables();
  if (!tables.some(({ name }) => name === 'users')) return false;
  return !!(await sql.selectFrom('users').select('id').limit(1).executeTakeFirst());
}
