import type { Instant } from '@domain/fields';
import type { OpKind, OpOf, Verdict } from '@domain/ops';
import type { UserRow } from '../accounts/tables';
import type { Sql } from '../db/database';
import type { ServerEvent } from '../events/eventBus';

/** What an op may use while its transaction is open. */
export interface WriteScope {
  sql: Sql;
  actor: UserRow;
  now: Instant;
  timeZone: string;
  /** Published once the transaction has committed. */
  emit(event: ServerEvent): void;
}

/** Each handler checks access itself, and writes nothing before it knows that it will not reject. */
export type OpHandlers<Kinds extends OpKind> = {
  [Kind in Kinds]: (op: OpOf<Kind>, scope: WriteScope) => Promise<Verdict>;
};
