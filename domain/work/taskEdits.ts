import { isOpen } from './callFacts';
import type { CallTask, Task } from './fields';
import type { ServiceCall } from './records';

export const unticked = ({ id, title }: Task): CallTask => ({ id, title, done: false });

/** An admin's edit, as it reaches a call: ticked tasks keep their title, tick and place, and the rest follow the edit. */
export function withEditedTasks(call: ServiceCall, edited: Task[]): ServiceCall {
  if (!isOpen(call)) return call;
  const tickedIds = new Set(call.tasks.filter((task) => task.done).map((task) => task.id));
  const tasks = edited.filter((task) => !tickedIds.has(task.id)).map(unticked);
  call.tasks.forEach((task, place) => task.done && tasks.splice(place, 0, task));
  return { ...call, tasks };
}
