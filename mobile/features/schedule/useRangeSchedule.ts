import { assignmentsIn } from '@domain/schedule/occurrences';
import type { ScheduleSnapshot } from '@domain/schedule/records';
import type { DateRange } from '@domain/time/calendar';
import { useServerRead, type ServerRead } from '@/features/sync/useServerRead';
import { useEntries, useReplayed, type Entry } from './useSchedule';

export interface RangeSchedule {
  read: ServerRead<ScheduleSnapshot>;
  schedule: ScheduleSnapshot | undefined;
  entries: Entry[];
}

/** For admins: a range of dates, for everybody or one person, following each tick. */
export function useRangeSchedule({ from, to }: DateRange, userId?: string): RangeSchedule {
  const path = `/schedule/range?from=${from}&to=${to}${userId ? `&userId=${userId}` : ''}`;
  const read = useServerRead<ScheduleSnapshot>({
    name: path,
    topics: ['schedule', 'work'],
    fetch: (api) => api.get(path),
  });
  const schedule = useReplayed(read);
  const listed = schedule ? assignmentsIn(schedule, { from, to }) : [];
  const entries = useEntries(userId ? listed.filter((one) => one.userId === userId) : listed, schedule?.progress);
  return { read, schedule, entries };
}
