import type { Instant } from '@domain/fields';
import { DAY_MS, MINUTE_MS, shiftInstant } from '@domain/time/instants';
import type { Sql } from '../db/database';
import { HttpError } from '../http/errors';
import type { AttemptKind } from './tables';

export const TRIES_A_CODE = 5;

/** For each route. A whole office shares one address. */
export const SIGN_INS_AN_ADDRESS = { max: 1_000, timeWindow: 5 * MINUTE_MS };
export const REFRESHES_AN_ADDRESS = { max: 10_000, timeWindow: 5 * MINUTE_MS };

/** For each account, counted since its last sign-in. A link still works when wrong codes have reached their limit. */
export const REQUESTS_AN_ACCOUNT = { max: 25, timeWindow: 10 * MINUTE_MS };
export const WRONG_CODES_A_DAY = { max: 20, timeWindow: DAY_MS };
export const WRONG_CODES_A_MONTH = { max: 50, timeWindow: 30 * DAY_MS };

const ACCOUNT_LIMITS = { request: [REQUESTS_AN_ACCOUNT], wrong_code: [WRONG_CODES_A_DAY, WRONG_CODES_A_MONTH] };
const REFUSALS = {
  request: 'Too many codes were asked for. Use the latest one, or wait ten minutes.',
  wrong_code: 'Too many wrong codes. Sign in with the link in the e-mail.',
};

export async function refuseOverLimit(sql: Sql, userId: string, kind: AttemptKind, now: Instant): Promise<void> {
  for (const { max, timeWindow } of ACCOUNT_LIMITS[kind]) {
    const { count } = await sql
      .selectFrom('sign_in_attempts')
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .where('user_id', '=', userId)
      .where('kind', '=', kind)
      .where('at', '>', shiftInstant(now, -timeWindow))
      .executeTakeFirstOrThrow();
    if (count >= max) throw new HttpError(429, 'too_many_requests', REFUSALS[kind]);
  }
}

export async function countAttempt(sql: Sql, userId: string, kind: AttemptKind, now: Instant): Promise<void> {
  await sql.insertInto('sign_in_attempts').values({ user_id: userId, kind, at: now }).execute();
}

export async function forgetAttempts(sql: Sql, userId: string): Promise<void> {
  await sql.deleteFrom('sign_in_attempts').where('user_id', '=', userId).execute();
}
