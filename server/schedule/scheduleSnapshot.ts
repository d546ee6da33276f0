import { MAX_LISTED_ASSIGNMENTS } from '@domain/schedule/limits';
import { assignmentsIn } from '@domain/schedule/occurrences';
import type { Assignment, Schedule, ScheduleSnapshot } from '@domain/schedule/records';
import { daysBetween, type DateRange } from '@domain/time/calendar';
import type { Sql } from '../db/database';
import { HttpError } from '../http/errors';
import { loadProgress } from './assignmentCalls';
import { loadRange } from './loadSchedule';
import { loadRemovals } from './removalStore';

/** Reckoned without listing them, so that a huge range is refused at once. */
function roughCount({ spans, assignments }: Schedule, range: DateRange): number {
  return spans.reduce((count, { from, until = range.to, weekdays, everyWeeks }) => {
    const days = daysBetween(from > range.from ? from : range.from, until < range.to ? until : range.to) + 1;
    return count + (days * weekdays.length) / (7 * everyWeeks);
  }, assignments.length);
}

export async function loadSnapshot(
  sql: Sql,
  { from, to }: DateRange,
  userId?: string,
): Promise<{ snapshot: ScheduleSnapshot; listed: Assignment[] }> {
  const range = { from, to };
  const schedule = await loadRange(sql, range, userId);
  if (roughCount(schedule, range) > MAX_LISTED_ASSIGNMENTS) {
    const message = `Over ${MAX_LISTED_ASSIGNMENTS} assignments: shorten the range or name a userId.`;
    throw new HttpError(400, 'range_too_long', message);
  }
  const listed = assignmentsIn(schedule, range);
  const progress = await loadProgress(sql, listed);
  return { snapshot: { ...range, ...schedule, progress, removals: await loadRemovals(sql, range, userId) }, listed };
}
