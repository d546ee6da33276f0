import type { CallStatus } from '@domain/work/records';

/** A record is stored whole, as JSON in `record`. The other columns repeat what queries filter on. */
export interface WorkTables {
  workdays: {
    id: string;
    user_id: string;
    date: string;
    start_at: string;
    /** Its end, or `STILL_ACTIVE`. */
    runs_until: string;
    /** The day without its calls. */
    record: string;
  };
  workday_aliases: { id: string; workday_id: string };
  calls: {
    id: string;
    workday_id: string;
    user_id: string;
    assignment_id: string | null;
    status: CallStatus;
    start_at: string;
    record: string;
  };
  signatures: { id: string; user_id: string; call_id: string; png: Buffer; created_at: string };
}

/** Sorts after every instant, so that one index finds the days that run past a given time. */
export const STILL_ACTIVE = '9999-12-31T23:59:59.999Z';
