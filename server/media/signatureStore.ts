import { createHash } from 'node:crypto';
import type { Instant } from '@domain/fields';
import type { Sql } from '../db/database';

export const SIGNATURE_PATH = '/media/signature';

const urlOf = (id: string): string => `${SIGNATURE_PATH}/${id}`;

/** Stored in the database, so that one commit and one backup cover a call and its proof. Same bytes, same URL. */
export async function saveSignature(
  sql: Sql,
  signature: { userId: string; callId: string; png: Buffer; now: Instant },
): Promise<string> {
  const { userId, callId, png, now } = signature;
  const id = createHash('sha256').update(userId).update(callId).update(png).digest('hex');
  await sql
    .insertInto('signatures')
    .values({ id, user_id: userId, call_id: callId, png, created_at: now })
    .onConflict((onConflict) => onConflict.doNothing())
    .execute();
  return urlOf(id);
}

export async function loadSignature(sql: Sql, url: string): Promise<{ userId: string; png: Buffer } | undefined> {
  const id = url.slice(urlOf('').length);
  return sql.selectFrom('signatures').select(['user_id as userId', 'png']).where('id', '=', id).executeTakeFirst();
}

export async function findOwnSignatures(
  sql: Sql,
  userId: string,
  callIds: string[],
): Promise<{ callId: string; url: string }[]> {
  const rows = await sql
    .selectFrom('signatures')
    .select(['id', 'call_id'])
    .where('call_id', 'in', callIds)
    .where('user_id', '=', userId)
    .execute();
  return rows.map((row) => ({ callId: row.call_id, url: urlOf(row.id) }));
}
