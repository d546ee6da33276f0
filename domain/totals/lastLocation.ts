import type { Instant } from '../fields';
import type { GeoPoint } from '../work/fields';
import type { Workday } from '../work/records';

interface Moment {
  at: Instant;
  source: 'day_start' | 'call' | 'day_end';
  /** For a call's step. */
  clientName?: string;
}

export type LastLocation = GeoPoint & Moment;

const located = (loc: GeoPoint | undefined, moment: Moment): LastLocation[] => (loc ? [{ ...loc, ...moment }] : []);

/** A time stated afterwards says nothing of the place: the position is that of the tap. */
function locationsOf(day: Workday): LastLocation[] {
  return [
    ...located(day.startLoc, { at: day.startAt, source: 'day_start' }),
    ...day.calls.flatMap(({ steps, clientName }) =>
      steps.flatMap((step) => located(step.loc, { at: step.stated?.tappedAt ?? step.at, source: 'call', clientName })),
    ),
    ...(day.endAt ? located(day.endLoc, { at: day.statedEnd?.tappedAt ?? day.endAt, source: 'day_end' }) : []),
  ];
}

export function lastLocationOf(days: readonly Workday[]): LastLocation | undefined {
  return days
    .flatMap(locationsOf)
    .reduce<LastLocation | undefined>((last, next) => (last && last.at > next.at ? last : next), undefined);
}
