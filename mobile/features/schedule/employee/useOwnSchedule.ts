import { UPCOMING_DAYS } from '@domain/schedule/limits';
import { assignmentsIn } from '@domain/schedule/occurrences';
import { progressOf } from '@domain/schedule/progress';
import type { Assignment, Removal, ScheduleSnapshot } from '@domain/schedule/records';
import { addDays, type DateRange } from '@domain/time/calendar';
import { useToday } from '@/features/sync/useCompanyTime';
import { useServerRead, type ServerRead } from '@/features/sync/useServerRead';
import { useWork } from '@/features/sync/useWork';
import { ESSENTIAL } from '@/services/sync/readCache';
import { useAppSelector } from '@/store/hooks';
import { useEntries, useReplayed, type Entry } from '../useSchedule';

export function useOwnRead(): ServerRead<ScheduleSnapshot> {
  const isEmployee = useAppSelector((state) => state.session.user?.role === 'employee');
  return useServerRead<ScheduleSnapshot>({
    name: `${ESSENTIAL}schedule`,
    topics: ['schedule'],
    fetch: (api) => api.get('/me/schedule'),
    enabled: isEmployee,
  });
}

/** The calls on this phone count before the server's summary, so a state is right offline too. */
export function useOwnEntries(assignments: Assignment[]): Entry[] {
  const serverProgress = useOwnRead().data?.progress;
  const calls = useWork()
    .days.flatMap((day) => day.calls)
    .sort((first, second) => (first.steps[0].at < second.steps[0].at ? -1 : 1));
  const local = assignments.flatMap((assignment) => {
    const progress = progressOf(assignment, calls);
    return progress ? [[assignment.id, progress] as const] : [];
  });
  return useEntries(assignments, { ...serverProgress, ...Object.fromEntries(local) });
}

interface OwnSchedule {
  read: ServerRead<ScheduleSnapshot>;
  today: Entry[];
  upcoming: Entry[];
  removals: Removal[];
}

export function useOwnSchedule(): OwnSchedule {
  const read = useOwnRead();
  const schedule = useReplayed(read);
  const today = useToday();
  const lastDate = addDays(today, UPCOMING_DAYS);
  // Beyond the snapshot, a repeat would show without its cancellations.
  const range: DateRange = { from: today, to: schedule && schedule.to < lastDate ? schedule.to : lastDate };
  const entries = useOwnEntries(schedule ? assignmentsIn(schedule, range) : []);
  return {
    read,
    today: entries.filter(({ assignment }) => assignment.date === today),
    upcoming: entries.filter(({ assignment }) => assignment.date > today),
    removals: schedule?.removals.filter(({ date }) => date >= today) ?? [],
  };
}
