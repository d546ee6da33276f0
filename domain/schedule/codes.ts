export const SCHEDULE_CODES = [
  // Refusals
  'employee_required',
  'employee_unavailable',
  'start_time_invalid',
  'notes_too_long',
  'weekday_required',
  'interval_invalid',
  'repeat_empty',
  'too_many_assignments',
  // Conflicts
  'assignment_stale',
  'assignment_deleted',
  'cover_partial',
] as const;
