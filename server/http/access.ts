import type { UserRow } from '../accounts/tables';
import { forbidden } from './errors';

export function requireAdmin(actor: UserRow): void {
  if (actor.role !== 'admin') throw forbidden();
}

export function requireOwnerOrAdmin(actor: UserRow, ownerId: string): void {
  if (actor.id !== ownerId) requireAdmin(actor);
}

/** Whose records a list covers: an employee's own, or the person an admin names. Undefined is everybody. */
export function listedPerson(actor: UserRow, requestedId: string | undefined): string | undefined {
  if (requestedId) requireOwnerOrAdmin(actor, requestedId);
  return actor.role === 'admin' ? requestedId : actor.id;
}
