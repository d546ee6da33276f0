import type { Instant, LocalDate } from '../fields';
import type { Task } from '../work/fields';

export interface Assignment {
  id: string;
  userId: string;
  date: LocalDate;
  clientName: string;
  address: string;
  tasks: Task[];
  /** HH:mm on the company's clocks. */
  startTime?: string;
  /** Instructions for the employee, such as keys and entrance. No report shows them. */
  notes?: string;
  createdBy: string;
  updatedAt: Instant;
}
