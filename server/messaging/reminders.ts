import type { FastifyBaseLogger } from 'fastify';
import { ROLES, type Role } from '@domain/accounts/user';
import type { Instant } from '@domain/fields';
import { UNREAD } from '@domain/messaging/threadRules';
import { MINUTE_MS, shiftInstant } from '@domain/time/instants';
import type { ServerContext } from '../context';
import type { Mailer } from '../mail/mailer';
import { reminderMail } from './reminderMail';
import { loadThread, REMIND_AT, saveThread } from './threadStore';

const REMIND_AFTER_MS = 10 * MINUTE_MS;

export const reminderTime = (unreadSince: Instant): Instant => shiftInstant(unreadSince, REMIND_AFTER_MS);

/** Clearing the due time is the claim: of several server processes, only one gets each thread. */
async function claimDue({ database, now }: ServerContext, side: Role): Promise<string[]> {
  const column = REMIND_AT[side];
  const due = await database.sql.selectFrom('threads').select('id').where(column, '<=', now()).executeTakeFirst();
  if (!due) return [];
  const claimed = await database.write('company', (sql) =>
    sql.updateTable('threads').set(column, null).where(column, '<=', now()).returning('id').execute(),
  );
  return claimed.map(({ id }) => id);
}

function tryAgainLater({ database, now }: ServerContext, side: Role, threadIds: string[]): Promise<void> {
  return database.write('company', async (sql) => {
    for (const id of threadIds) {
      const thread = await loadThread(sql, id);
      if (thread?.[UNREAD[side]]) await saveThread(sql, thread, { side, at: reminderTime(now()) });
    }
  });
}

/** Mails those with a message unread for ten minutes. An admin gets one mail for all the threads due together. */
export async function sendReminders(context: ServerContext, mailer: Mailer, log: FastifyBaseLogger): Promise<void> {
  for (const side of ROLES) {
    const dueIds = new Set(await claimDue(context, side));
    if (dueIds.size === 0) continue;
    const people = await context.database.sql.selectFrom('users').selectAll().orderBy('display_name').execute();
    const owners = people.filter((person) => dueIds.has(person.id));
    const names = owners.map((owner) => owner.display_name);
    const recipients = (side === 'admin' ? people : owners).filter(
      (person) => person.role === side && person.active && person.message_mails,
    );

    const failedIds: string[] = [];
    for (const recipient of recipients) {
      await mailer.send(reminderMail(recipient, names, context.publicUrl)).catch((error: unknown) => {
        log.error({ err: error, userId: recipient.id }, 'reminder mail failed');
        failedIds.push(recipient.id);
      });
    }
    if (failedIds.length === 0) continue;
    if (side === 'employee') await tryAgainLater(context, side, failedIds);
    // Admins share a reminder, and trying again would mail twice those who got it.
    else if (failedIds.length === recipients.length) await tryAgainLater(context, side, [...dueIds]);
  }
}
