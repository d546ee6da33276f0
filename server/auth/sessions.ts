import { randomUUID } from 'node:crypto';
import type { User } from '@domain/accounts/user';
import type { Instant, Language } from '@domain/fields';
import { DAY_MS, shiftInstant } from '@domain/time/instants';
import type { UserRow } from '../accounts/tables';
import { findUserRow, toUser } from '../accounts/users';
import type { ServerContext } from '../context';
import type { Sql } from '../db/database';
import { HttpError } from '../http/errors';
import { derive, hashToken, randomToken } from './secrets';
import type { SessionRow } from './tables';

/** From the last use. It is the longest that browsers keep a cookie. */
export const SESSION_LIFE_MS = 400 * DAY_MS;

export interface OpenSession {
  refreshToken: string;
  user: User;
}

const sessionEnded = (): HttpError => new HttpError(401, 'unauthorized', 'This session has ended. Sign in again.');

export async function requireActiveUser(sql: Sql, userId: string): Promise<UserRow> {
  const row = await findUserRow(sql, 'id', userId);
  if (!row?.active) throw new HttpError(401, 'account_disabled', 'This account is disabled.');
  return row;
}

/** `locale` becomes the person's language if this is their first sign-in. */
export async function openSession(sql: Sql, userId: string, now: Instant, locale?: Language): Promise<OpenSession> {
  const isFirst = await sql
    .insertInto('first_sign_ins')
    .values({ user_id: userId, at: now })
    .onConflict((onConflict) => onConflict.doNothing())
    .returning('user_id')
    .executeTakeFirst();
  if (isFirst && locale) await sql.updateTable('users').set({ locale }).where('id', '=', userId).execute();
  const user = toUser(await requireActiveUser(sql, userId));
  const refreshToken = randomToken();
  await sql
    .insertInto('sessions')
    .values({
      id: randomUUID(),
      user_id: userId,
      token_hash: hashToken(refreshToken),
      revoked: 0,
      expires_at: shiftInstant(now, SESSION_LIFE_MS),
    })
    .execute();
  return { refreshToken, user };
}

function findSession(sql: Sql, hash: string): Promise<SessionRow | undefined> {
  return sql
    .selectFrom('sessions')
    .selectAll()
    .where((where) => where.or([where('token_hash', '=', hash), where('previous_hash', '=', hash)]))
    .executeTakeFirst();
}

/** A token always has the same successor, so a retry or a second tab gets the answer that the first one got. */
export async function refreshSession(context: ServerContext, token: string): Promise<OpenSession> {
  const hash = hashToken(token);
  const seen = await findSession(context.database.sql, hash);
  if (!seen) throw sessionEnded();
  return context.database.write({ userId: seen.user_id }, async (sql) => {
    const now = context.now();
    const user = toUser(await requireActiveUser(sql, seen.user_id));
    const session = await findSession(sql, hash);
    if (!session || session.revoked || session.expires_at <= now) throw sessionEnded();
    const refreshToken = derive(context, 'successor', token);
    await sql
      .updateTable('sessions')
      .set({ token_hash: hashToken(refreshToken), previous_hash: hash, expires_at: shiftInstant(now, SESSION_LIFE_MS) })
      .where('id', '=', session.id)
      .execute();
    return { refreshToken, user };
  });
}

export async function endSession({ database }: ServerContext, token: string): Promise<void> {
  const session = await findSession(database.sql, hashToken(token));
  if (!session) return;
  await database.write({ userId: session.user_id }, (sql) =>
    sql.deleteFrom('sessions').where('id', '=', session.id).execute(),
  );
}
