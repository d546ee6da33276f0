export function ScheduleRuntime(): null {
  return null;
}
