import type { SignInProof } from '@domain/accounts/signIn';
import { findUserRow } from '../accounts/users';
import type { ServerContext } from '../context';
import type { Sql } from '../db/database';
import { HttpError } from '../http/errors';
import { countAttempt, forgetAttempts, refuseOverLimit, TRIES_A_CODE } from './limits';
import { hashCode } from './requestCode';
import { revokeCodes } from './revoke';
import { hashToken } from './secrets';
import { openSession, type OpenSession } from './sessions';

async function claimedUserId(sql: Sql, proof: SignInProof): Promise<string | undefined> {
  if ('email' in proof) return (await findUserRow(sql, 'email', proof.email))?.id;
  const pending = sql.selectFrom('sign_in_codes').select('user_id').where('link_hash', '=', hashToken(proof.token));
  return (await pending.executeTakeFirst())?.user_id;
}

/** Gives undefined for a wrong proof rather than throwing, which would undo the count of wrong tries. */
async function spend(
  context: ServerContext,
  sql: Sql,
  userId: string,
  proof: SignInProof,
): Promise<OpenSession | undefined> {
  const now = context.now();
  if ('code' in proof) await refuseOverLimit(sql, userId, 'wrong_code', now);
  const pending = await sql.selectFrom('sign_in_codes').selectAll().where('user_id', '=', userId).executeTakeFirst();
  if (!pending || pending.expires_at <= now || pending.wrong_tries >= TRIES_A_CODE) return undefined;

  if ('token' in proof) {
    if (pending.link_hash !== hashToken(proof.token)) return undefined;
  } else if (pending.code_hash !== hashCode(context, userId, proof.code)) {
    const tried = { wrong_tries: pending.wrong_tries + 1 };
    await sql.updateTable('sign_in_codes').set(tried).where('user_id', '=', userId).execute();
    await countAttempt(sql, userId, 'wrong_code', now);
    return undefined;
  }
  await revokeCodes(sql, userId);
  await forgetAttempts(sql, userId);
  return openSession(sql, userId, now, pending.locale ?? undefined);
}

export async function verifyProof(context: ServerContext, proof: SignInProof): Promise<OpenSession> {
  const userId = await claimedUserId(context.database.sql, proof);
  const session = userId && (await context.database.write({ userId }, (sql) => spend(context, sql, userId, proof)));
  if (!session) throw new HttpError(401, 'code_invalid', 'This code or link is wrong, used or expired.');
  return session;
}
