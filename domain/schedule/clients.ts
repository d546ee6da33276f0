import { searchKey } from '../text';
import type { KnownClient } from './records';

/** A client with two addresses has two sites, each with its own tasks. */
export function siteKey({ clientName, address }: KnownClient): string {
  return `${searchKey(clientName)}\n${searchKey(address)}`;
}

/** The first sites whose client's name holds what was typed, from clients given latest first. */
export function suggestClients(clients: KnownClient[], typed: string, count: number): KnownClient[] {
  const wanted = searchKey(typed);
  const sites = new Map<string, KnownClient>();
  for (const client of clients) {
    if (sites.size === count) break;
    if (searchKey(client.clientName).includes(wanted) && !sites.has(siteKey(client)))
      sites.set(siteKey(client), client);
  }
  return [...sites.values()];
}
