import type { ErrorCode } from '../errorCodes';
import type { Op, OpOf, PayloadOf } from '../ops';
import { isAccountOp, type AccountOp } from './ops';
import type { User } from './user';

export type AccountChange = PayloadOf<'user.update'>;
export type AccountOutcome = { person: User } | { refusal: ErrorCode };

export const isActiveAdmin = (person: Pick<User, 'role' | 'active'>): boolean =>
  person.role === 'admin' && person.active;

export function isLastAdmin(people: readonly User[], userId: string): boolean {
  const admins = people.filter(isActiveAdmin);
  return admins.length === 1 && admins[0]?.id === userId;
}

/** Anybody may set their own preferences. Everything else is for admins. */
export function mayChangeAccount(actor: User, op: AccountOp): boolean {
  if (isActiveAdmin(actor)) return true;
  if (op.kind === 'user.create') return false;
  const { userId, displayName, email, role, active } = op.payload;
  return userId === actor.id && [displayName, email, role, active].every((field) => field === undefined);
}

export function withChange(person: User, change: AccountChange): User {
  return {
    ...person,
    displayName: change.displayName ?? person.displayName,
    email: change.email ?? person.email,
    role: change.role ?? person.role,
    active: change.active ?? person.active,
    locale: change.locale ?? person.locale,
    messageMails: change.messageMails ?? person.messageMails,
  };
}

function created({ payload, createdAt }: OpOf<'user.create'>): User {
  const { userId: id, email, displayName, role, locale = 'en' } = payload;
  return { id, email, displayName, role, locale, createdAt, active: true, messageMails: true };
}

/** `people` holds at least the person named, whoever has the e-mail, and the active admins. */
export function applyAccountOp(people: readonly User[], op: AccountOp): AccountOutcome {
  const { userId, email } = op.payload;
  const before = people.find((person) => person.id === userId);
  if (people.some((person) => person.email === email && person !== before)) return { refusal: 'email_taken' };
  if (op.kind === 'user.create') return before ? { refusal: 'invalid_op' } : { person: created(op) };
  if (!before) return { refusal: 'not_found' };
  const person = withChange(before, op.payload);
  return isLastAdmin(people, userId) && !isActiveAdmin(person) ? { refusal: 'last_admin' } : { person };
}

/** The accounts as they will be once `ops` have reached the server. */
export function replayAccountOps(people: readonly User[], ops: readonly Op[]): readonly User[] {
  return ops.filter(isAccountOp).reduce((known, op) => {
    const outcome = applyAccountOp(known, op);
    return 'person' in outcome ? [...known.filter(({ id }) => id !== outcome.person.id), outcome.person] : known;
  }, people);
}
