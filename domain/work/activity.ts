import type { Instant } from '../fields';
import { dateAt } from '../time/calendar';
import { laterOf, msBetween } from '../time/instants';
import { finishStep } from './callFacts';
import { FORGOTTEN_AFTER_MS } from './limits';
import type { ServiceCall, Workday } from './records';

const tickTimes = (call: ServiceCall): Instant[] => call.tasks.flatMap((task) => task.doneAt ?? []);

/**
 * The earliest time that a stated finish may name. A tick or a pause after hours of silence is tidying up
 * a forgotten call, not work: counting it would force the whole night onto the record.
 */
export function lastWorkOnCall(call: ServiceCall): Instant {
  const finishedAt = finishStep(call)?.at;
  if (finishedAt) return finishedAt;
  const timesOf = (type: string): Instant[] => call.steps.filter((step) => step.type === type).map((step) => step.at);
  const runningSince = timesOf('resume').reduce(laterOf, call.steps[0].at);
  return [...tickTimes(call), ...timesOf('pause')]
    .sort()
    .reduce((last, at) => (msBetween(last, at) < FORGOTTEN_AFTER_MS ? laterOf(last, at) : last), runningSince);
}

/** The earliest time that a stated end may name. A late sign-off or close is not work. */
export function lastWorkOnDay(day: Workday): Instant {
  return day.calls.map(lastWorkOnCall).reduce(laterOf, day.startAt);
}

function latestEventOnCall(call: ServiceCall): Instant {
  const stepTimes = call.steps.map((step) => step.at);
  return [...stepTimes, ...tickTimes(call), ...call.comments.map((comment) => comment.createdAt)].reduce(laterOf);
}

export function latestEventOnDay(day: Workday): Instant {
  return day.calls.map(latestEventOnCall).reduce(laterOf, day.startAt);
}

/** Whether Finish work (with `call`) or End workday must ask outright when the employee stopped. */
export function seemsForgotten(day: Workday, now: Instant, timeZone: string, call?: ServiceCall): boolean {
  const lastActivity = call ? latestEventOnCall(call) : lastWorkOnDay(day);
  return day.date < dateAt(now, timeZone) || msBetween(lastActivity, now) >= FORGOTTEN_AFTER_MS;
}
