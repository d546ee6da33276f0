import { SETUP_PAGE, type FirstAdmin } from '@domain/accounts/signIn';
import type { Language } from '@domain/fields';
import { insertUser } from '../accounts/users';
import type { ServerContext } from '../context';
import type { Sql } from '../db/database';
import { HttpError } from '../http/errors';
import { derive, hashToken } from './secrets';
import { openSession, type OpenSession } from './sessions';

async function hasAdmin(sql: Sql): Promise<boolean> {
  return !!(await sql.selectFrom('users').select('id').where('role', '=', 'admin').limit(1).executeTakeFirst());
}

/** Undefined once there is an admin. A company always keeps one, so the link works once. */
export async function setupLink(context: ServerContext): Promise<string | undefined> {
  if (await hasAdmin(context.database.sql)) return undefined;
  return `${context.publicUrl}${SETUP_PAGE}#token=${derive(context, 'setup')}`;
}

export async function requireSetupToken(context: ServerContext, sql: Sql, token: string): Promise<void> {
  if (hashToken(token) === hashToken(derive(context, 'setup')) && !(await hasAdmin(sql))) return;
  throw new HttpError(401, 'setup_done', 'This set-up link is wrong or was already used.');
}

export async function createFirstAdmin(
  context: ServerContext,
  { token, displayName, email, locale }: FirstAdmin & { token: string; locale?: Language },
): Promise<OpenSession> {
  // Checked first outside the write, so that a stranger cannot make everybody else wait.
  await requireSetupToken(context, context.database.sql, token);
  return context.database.write('company', async (sql) => {
    await requireSetupToken(context, sql, token);
    const admin = await insertUser(sql, { displayName, email, role: 'admin' }, context.now());
    if (!admin) throw new HttpError(409, 'email_taken', 'An account with this e-mail address already exists.');
    return openSession(sql, admin.id, context.now(), locale);
  });
}
