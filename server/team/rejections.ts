import type { ErrorCode } from '@domain/errorCodes';
import type { Instant, LocalDate } from '@domain/fields';
import { dateAt } from '@domain/time/calendar';
import { DAY_MS, shiftInstant } from '@domain/time/instants';
import { REJECTION_NOTICE_DAYS, type Rejection } from '@domain/totals/team';
import type { Sql } from '../db/database';
import { boundsOf } from './daysTouching';

/** More than a whole day of one person's changes. */
const MAX_REJECTIONS_A_DATE = 500;
const REJECTIONS_SEARCHED_FOR_DATES = 2_000;

/** By person. It goes by when they arrived, since a phone may send a change weeks after it was made. */
export async function countRecentRejections(sql: Sql, now: Instant): Promise<Map<string, number>> {
  const rows = await sql
    .selectFrom('op_incidents')
    .select(({ fn }) => ['user_id', fn.countAll().as('count')])
    .where('status', '=', 'rejected')
    .where('received_at', '>', shiftInstant(now, -REJECTION_NOTICE_DAYS * DAY_MS))
    .groupBy('user_id')
    .execute();
  return new Map(rows.map((row) => [row.user_id, Number(row.count)]));
}

export async function loadRejections(
  sql: Sql,
  userId: string,
  date: LocalDate,
  timeZone: string,
): Promise<{ rejections: Rejection[]; rejectionDates: LocalDate[] }> {
  const { start, end } = boundsOf({ from: date, to: date }, timeZone);
  const rejected = sql.selectFrom('op_incidents').where('user_id', '=', userId).where('status', '=', 'rejected');
  const ofDate = await rejected
    .selectAll()
    .where('created_at', '>=', start)
    .where('created_at', '<', end)
    .orderBy('created_at')
    .limit(MAX_REJECTIONS_A_DATE)
    .execute();
  const latest = await rejected
    .select('created_at')
    .orderBy('received_at', 'desc')
    .orderBy('created_at', 'desc')
    .limit(REJECTIONS_SEARCHED_FOR_DATES)
    .execute();
  return {
    rejections: ofDate.map((row) => ({
      id: row.op_id,
      kind: row.kind,
      payload: JSON.parse(row.payload),
      createdAt: row.created_at,
      receivedAt: row.received_at,
      code: row.code as ErrorCode,
    })),
    rejectionDates: [...new Set(latest.map((row) => dateAt(row.created_at, timeZone)))],
  };
}
