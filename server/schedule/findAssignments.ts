import { findAssignment } from '@domain/schedule/occurrences';
import type { Assignment } from '@domain/schedule/records';
import type { Sql } from '../db/database';
import { loadByIds } from './loadSchedule';

/** The assignments with these ids that still exist, whoever they belong to. */
export async function findAssignments(sql: Sql, ids: string[]): Promise<Assignment[]> {
  const distinctIds = [...new Set(ids)];
  const schedule = await loadByIds(sql, distinctIds);
  return distinctIds.flatMap((id) => findAssignment(schedule, id) ?? []);
}
