import { searchKey } from '@domain/text';
import { recentClients } from '@domain/work/recentClients';
import type { RecentClient, Workday } from '@domain/work/records';

/** The server's recent clients, after those of calls that it may not have yet. Latest first. */
export function knownClients(days: readonly Workday[], fromServer: RecentClient[] = []): RecentClient[] {
  const calls = days.flatMap((day) => day.calls).sort((a, b) => (a.steps[0].at < b.steps[0].at ? 1 : -1));
  return recentClients([...calls, ...fromServer]);
}

/** The clients whose name holds every typed word, whatever the case, accents and punctuation. Names that start so come first. */
export function suggestClients(clients: RecentClient[], typed: string): RecentClient[] {
  const key = searchKey(typed);
  const words = key.split(/[\s'.,-]+/);
  const matches = clients.filter(({ clientName }) => words.every((word) => searchKey(clientName).includes(word)));
  const startsSo = (client: RecentClient): number => Number(searchKey(client.clientName).startsWith(key));
  return matches.sort((a, b) => startsSo(b) - startsSo(a));
}
