import type { Instant, LocalDate } from '../fields';
import { addDays } from '../time/calendar';
import { UPCOMING_DAYS } from './limits';
import { assignmentsIn } from './occurrences';
import type { Assignment, Removal, Schedule } from './records';

const placeOf = ({ id, userId, date }: Assignment): string => `${id} ${userId} ${date}`;

function missingFrom(others: Assignment[], assignments: Assignment[]): Assignment[] {
  const places = new Set(others.map(placeOf));
  return assignments.filter((assignment) => !places.has(placeOf(assignment)));
}

/** What a change takes out of the days that employees can see, and what it puts there. */
export function upcomingChanges(
  before: Schedule,
  after: Schedule,
  today: LocalDate,
  now: Instant,
): { removals: Removal[]; arrivals: Assignment[] } {
  const upcoming = { from: today, to: addDays(today, UPCOMING_DAYS) };
  const [was, is] = [assignmentsIn(before, upcoming), assignmentsIn(after, upcoming)];
  const removals = missingFrom(is, was).map(({ id, userId, date, clientName, startTime }) => ({
    assignmentId: id,
    userId,
    date,
    clientName,
    startTime,
    removedAt: now,
  }));
  return { removals, arrivals: missingFrom(was, is) };
}
