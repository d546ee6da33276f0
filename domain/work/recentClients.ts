import { searchKey } from '../text';
import type { CloseReason } from './fields';
import type { RecentClient } from './records';

const MAX_RECENT_CLIENTS = 60;

/** One entry for each client and address, from visits given latest first. A call started by mistake suggests nothing. */
export function recentClients(visits: (RecentClient & { closeReason?: CloseReason })[]): RecentClient[] {
  const namesSeen = new Set<string>();
  const sites = new Map<string, RecentClient>();
  for (const { clientName, address, closeReason } of visits) {
    if (closeReason === 'started_by_mistake') continue;
    const name = searchKey(clientName);
    const site = `${name}\n${searchKey(address ?? '')}`;
    if (!sites.has(site) && (address || !namesSeen.has(name))) sites.set(site, { clientName, address });
    namesSeen.add(name);
  }
  return [...sites.values()].slice(0, MAX_RECENT_CLIENTS);
}
