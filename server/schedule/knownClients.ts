import type { Instant } from '@domain/fields';
import { siteKey } from '@domain/schedule/clients';
import { MAX_KNOWN_CLIENTS } from '@domain/schedule/limits';
import type { KnownClient } from '@domain/schedule/records';
import type { Sql } from '../db/database';
import { readRecords } from './loadSchedule';

export async function rememberClient(sql: Sql, client: KnownClient, now: Instant): Promise<void> {
  const { clientName, address, tasks, notes } = client;
  const latest = { used_at: now, record: JSON.stringify({ clientName, address, tasks, notes }) };
  await sql
    .insertInto('known_clients')
    .values({ site: siteKey(client), ...latest })
    .onConflict((onConflict) => onConflict.column('site').doUpdateSet(latest))
    .execute();
}

/** Latest first. */
export async function loadKnownClients(sql: Sql): Promise<KnownClient[]> {
  const latest = sql.selectFrom('known_clients').select('record').orderBy('used_at', 'desc');
  return readRecords(await latest.limit(MAX_KNOWN_CLIENTS).execute());
}
