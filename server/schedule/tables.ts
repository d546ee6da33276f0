/** A record is stored whole, as JSON in `record`. The other columns repeat what queries filter on. */
export interface ScheduleTables {
  /** Single assignments, occurrences that left their repeat, and deletions, which have no employee and no date. */
  assignments: {
    id: string;
    user_id: string | null;
    date: string | null;
    /** The date of the occurrence that this row hides. */
    slot_date: string | null;
    record: string;
  };
  repeat_spans: { stem: string; first_date: string; last_date: string; user_id: string; record: string };
  schedule_removals: { user_id: string; date: string; assignment_id: string; record: string };
  /** The changes that a mail has told of. */
  schedule_mails: { change_key: string };
  known_clients: { site: string; used_at: string; record: string };
}

/** The last date of a span with no end. */
export const NO_END = '9999-12-31';
