import { randomBytes, randomUUID } from 'node:crypto';
import type { Database, Sql } from './database';

export interface CompanySettings {
  timeZone: string;
  /** Changes with each restore, which tells phones to send their recent work again. */
  epoch: string;
  tokenSecret: string;
}

/** Reads the company's settings, making those that a first start lacks. Stored ones are never replaced. */
export function loadSettings(database: Database, firstTimeZone?: string): Promise<CompanySettings> {
  const firstSettings: CompanySettings = {
    timeZone: firstTimeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
    epoch: randomUUID(),
    tokenSecret: randomBytes(32).toString('base64url'),
  };
  return database.write('company', async (sql) => {
    await sql
      .insertInto('settings')
      .values(Object.entries(firstSettings).map(([name, value]) => ({ name, value })))
      .onConflict((onConflict) => onConflict.doNothing())
      .execute();
    const rows = await sql.selectFrom('settings').selectAll().where('name', 'in', Object.keys(firstSettings)).execute();
    return { ...firstSettings, ...Object.fromEntries(rows.map(({ name, value }) => [name, value])) };
  });
}

export async function saveSetting(sql: Sql, name: string, value: string): Promise<void> {
  await sql
    .insertInto('settings')
    .values({ name, value })
    .onConflict((onConflict) => onConflict.column('name').doUpdateSet({ value }))
    .execute();
}
