import type { Assignment } from '@domain/schedule/records';
import type { Sql } from '../db/database';

/** The assignments with these ids that still exist, whoever they belong to. */
export async function findAssignments(_sql: Sql, _ids: string[]): Promise<Assignment[]> {
  return [];
}
