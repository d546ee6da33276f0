import type { Company } from '../../testing/company';
import { dump } from './dump';

/** All that a refused request must leave alone. The log of ops and the time of the last sync do move. */
export async function records(company: Company) {
  const rows = await dump(company.server.context.database.sql, ['ops', 'op_incidents']);
  return JSON.stringify({ ...rows, users: rows.users.map((row) => ({ ...JSON.parse(row), last_sync_at: null })) });
}
