import type { User } from '@domain/accounts/user';
import { toUser } from '../accounts/users';
import type { Sql } from '../db/database';

const collator = new Intl.Collator('fr');

/** Disabled people and admins too: they may have worked in the period asked for. */
export async function everybodyByName(sql: Sql): Promise<User[]> {
  const rows = await sql.selectFrom('users').selectAll().orderBy('email').execute();
  return rows.map(toUser).sort((a, b) => collator.compare(a.displayName, b.displayName));
}
