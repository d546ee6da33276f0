import type { Instant } from '@domain/fields';
import { DAY_MS, shiftInstant } from '@domain/time/instants';
import { recentClients } from '@domain/work/recentClients';
import type { WorkSnapshot } from '@domain/work/records';
import type { Sql } from '../db/database';
import { loadDays, readCall, selectDays } from './workStore';

const RECENT_DAYS = 2;
/** A few weeks of one person's calls. */
const CALLS_SEARCHED_FOR_CLIENTS = 150;

export async function loadWorkSnapshot(sql: Sql, userId: string, now: Instant): Promise<WorkSnapshot> {
  const ownCalls = sql.selectFrom('calls').where('user_id', '=', userId);
  const dayIds = sql
    .selectFrom('workdays')
    .select('id')
    .where('user_id', '=', userId)
    .where('runs_until', '>', shiftInstant(now, -RECENT_DAYS * DAY_MS))
    .unionAll(ownCalls.select('workday_id as id').where('status', 'in', ['in_progress', 'paused', 'awaiting_signoff']));
  const latestCalls = ownCalls.select('record').orderBy('start_at', 'desc').limit(CALLS_SEARCHED_FOR_CLIENTS);

  return {
    workdays: await loadDays(sql, selectDays(sql).where('id', 'in', dayIds).orderBy('start_at')),
    recentClients: recentClients((await latestCalls.execute()).map(readCall)),
  };
}
