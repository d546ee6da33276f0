import { useOwnRead } from './employee/useOwnSchedule';

/** Keeps an employee's schedule fresh on the phone, whichever screen is open. */
export function ScheduleRuntime(): null {
  useOwnRead();
  return null;
}
