import type { Job, Unseen } from './records';

export function jobOf({ userId, clientName, address, tasks, startTime, notes }: Job): Job {
  return { userId, clientName, address, tasks, startTime, notes: notes || undefined };
}

export function isSameJob(first: Job, second: Job): boolean {
  return JSON.stringify(jobOf(first)) === JSON.stringify(jobOf(second));
}

/** A job is new to an employee who has never seen it as theirs. */
export function unseenAfter(before: (Job & { unseen?: Unseen }) | undefined, after: Job): Unseen {
  return before?.userId === after.userId && before.unseen !== 'new' ? 'changed' : 'new';
}
