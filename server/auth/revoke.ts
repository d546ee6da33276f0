import type { Sql } from '../db/database';

/** Voids the code and link that a person was last sent. Call it inside the write that changes their e-mail. */
export async function revokeCodes(sql: Sql, userId: string): Promise<void> {
  await sql.deleteFrom('sign_in_codes').where('user_id', '=', userId).execute();
}

/** Signs a person out everywhere at their next refresh. The rows stay, so that a disabled person is still told why. */
export async function revokeSessions(sql: Sql, userId: string): Promise<void> {
  await sql.updateTable('sessions').set({ revoked: 1 }).where('user_id', '=', userId).execute();
}
