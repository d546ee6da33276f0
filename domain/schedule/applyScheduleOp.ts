import { OK } from '../ops';
import type { ScheduleOp } from './ops';
import type { Schedule } from './records';
import { coverAssignments, deleteAssignment, saveAssignment } from './rules/assignmentRules';
import { endRepeat, saveRepeat, type RepeatContext } from './rules/repeatRules';
import type { ScheduleOutcome } from './rules/rule';
import { markSeen } from './rules/seenRule';

/** What one op does to the part of the schedule that it is given. The phone and the server both run this. */
export function applyScheduleOp(schedule: Schedule, op: ScheduleOp, context: RepeatContext): ScheduleOutcome {
  switch (op.kind) {
    case 'assignment.save':
      return saveAssignment(schedule, op.payload, context);
    case 'assignment.delete':
      return deleteAssignment(schedule, op.payload, context);
    case 'assignment.move':
    case 'assignment.cancel':
      return coverAssignments(schedule, op.payload, context);
    case 'assignment.seen':
      return { verdict: OK, schedule: markSeen(schedule, op.payload, context.actorId) };
    case 'repeat.save':
      return saveRepeat(schedule, op.payload, context);
    case 'repeat.end':
      return endRepeat(schedule, op.payload, context);
  }
}
