/** How many rows of each table a backup holds. */
export type RowCounts = Record<string, number>;

const SHOWN = {
  users: 'account',
  workdays: 'workday',
  calls: 'service call',
  signatures: 'signature',
  messages: 'message',
};

export function describeContents(counts: RowCounts): string {
  return Object.entries(SHOWN)
    .map(([table, noun]) => `${counts[table] ?? 0} ${noun}${counts[table] === 1 ? '' : 's'}`)
    .join(', ');
}
