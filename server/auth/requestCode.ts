import { randomInt } from 'node:crypto';
import { CODE_DIGITS, CODE_LIFE_MINUTES, LINK_PAGE } from '@domain/accounts/signIn';
import type { Language } from '@domain/fields';
import { MINUTE_MS, shiftInstant } from '@domain/time/instants';
import { findUserRow } from '../accounts/users';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { signInMail } from '../mail/signInMail';
import { countAttempt, refuseOverLimit } from './limits';
import { revokeCodes } from './revoke';
import { derive, hashToken, randomToken } from './secrets';

const noAccount = (): HttpError => new HttpError(404, 'no_account', 'No account — contact your manager');

export const hashCode = (context: ServerContext, userId: string, code: string): string =>
  derive(context, 'code', `${userId}:${code}`);

export async function requestCode(context: ServerContext, email: string, locale?: Language): Promise<void> {
  const user = await findUserRow(context.database.sql, 'email', email);
  if (!user?.active) throw noAccount();
  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  const linkToken = randomToken();

  await context.database.write({ userId: user.id }, async (sql) => {
    // An admin may have changed the address since it was read.
    if ((await findUserRow(sql, 'email', email))?.id !== user.id) throw noAccount();
    const now = context.now();
    await refuseOverLimit(sql, user.id, 'request', now);
    await countAttempt(sql, user.id, 'request', now);
    await revokeCodes(sql, user.id);
    await sql
      .insertInto('sign_in_codes')
      .values({
        user_id: user.id,
        code_hash: hashCode(context, user.id, code),
        link_hash: hashToken(linkToken),
        wrong_tries: 0,
        locale,
        expires_at: shiftInstant(now, CODE_LIFE_MINUTES * MINUTE_MS),
      })
      .execute();
  });

  if (!context.mailer) return context.announce(`sign-in code for ${email}: ${code}`);
  const link = `${context.publicUrl}${LINK_PAGE}#token=${linkToken}`;
  const mail = signInMail(locale ?? user.locale, { to: email, name: user.display_name, code, link });
  await context.mailer.send(mail).catch((cause: unknown) => {
    throw Object.assign(new HttpError(502, 'mail_failed', 'The mail server did not take the e-mail.'), { cause });
  });
}
