import type { UserRow } from '../accounts/tables';
import type { ServerContext } from '../context';
import type { ServerEvent } from '../events/eventBus';
import type { WriteScope } from './opHandler';

/** One durable transaction on a person's behalf. Its events go out only once it has committed. */
export async function writeAs<Result>(
  context: ServerContext,
  actor: UserRow,
  work: (scope: WriteScope) => Promise<Result>,
): Promise<Result> {
  const events: ServerEvent[] = [];
  // An admin's write may reach anybody's calls and threads.
  const lock = actor.role === 'admin' ? 'company' : { userId: actor.id };
  const result = await context.database.write(lock, (sql) =>
    work({ sql, actor, now: context.now(), timeZone: context.settings.timeZone, emit: (event) => events.push(event) }),
  );
  events.forEach((event) => context.events.publish(event));
  return result;
}
