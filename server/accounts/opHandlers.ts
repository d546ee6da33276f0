import type { AccountOp, AccountOpKind } from '@domain/accounts/ops';
import { applyAccountOp, isActiveAdmin, mayChangeAccount } from '@domain/accounts/rules';
import type { User } from '@domain/accounts/user';
import { OK, rejected, type Verdict } from '@domain/ops';
import { revokeCodes, revokeSessions } from '../auth/revoke';
import type { OpHandlers, WriteScope } from '../sync/opHandler';
import { insertUser, toUser } from './users';

async function peopleConcerned({ sql, actor }: WriteScope, { payload }: AccountOp): Promise<User[]> {
  const rows = await sql
    .selectFrom('users')
    .selectAll()
    .where((where) =>
      where.or([
        where('id', 'in', [actor.id, payload.userId]),
        where('email', '=', payload.email ?? ''),
        where('role', '=', 'admin'),
      ]),
    )
    .execute();
  return rows.map(toUser);
}

async function saveUpdate(scope: WriteScope, before: User, person: User): Promise<void> {
  const { sql, now } = scope;
  const isPromoted = before.role === 'employee' && person.role === 'admin';
  const row = await sql
    .updateTable('users')
    .set({
      email: person.email,
      display_name: person.displayName,
      role: person.role,
      active: person.active ? 1 : 0,
      locale: person.locale,
      message_mails: person.messageMails ? 1 : 0,
      ...(isPromoted && { employee_until: now }),
    })
    .where('id', '=', person.id)
    .returningAll()
    .executeTakeFirstOrThrow();

  if (!person.active || person.email !== before.email) await revokeCodes(sql, person.id);
  // Enabling the account again must not let a lost phone back in.
  if (!person.active) await revokeSessions(sql, person.id);
  // The ops behind this one in its batch run with the rights that are left.
  if (person.id === scope.actor.id)
    scope.actor = { ...row, role: isActiveAdmin(person) ? scope.actor.role : 'employee' };
}

async function changeAccount(op: AccountOp, scope: WriteScope): Promise<Verdict> {
  const people = await peopleConcerned(scope, op);
  // As stored now: another admin may have taken the sender's rights while this request waited its turn.
  const senders = [toUser(scope.actor), ...people.filter(({ id }) => id === scope.actor.id)];
  if (!senders.every((sender) => mayChangeAccount(sender, op))) return rejected('forbidden');
  const outcome = applyAccountOp(people, op);
  if ('refusal' in outcome) return rejected(outcome.refusal);

  const { person } = outcome;
  const before = people.find(({ id }) => id === person.id);
  await (before ? saveUpdate(scope, before, person) : insertUser(scope.sql, person, scope.now));
  scope.emit({ type: 'changed', topic: 'accounts', userId: person.id });
  return OK;
}

export const accountOpHandlers: OpHandlers<AccountOpKind> = {
  'user.create': changeAccount,
  'user.update': changeAccount,
};
