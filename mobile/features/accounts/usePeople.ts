import { replayAccountOps } from '@domain/accounts/rules';
import type { User } from '@domain/accounts/user';
import { searchKey } from '@domain/text';
import { useOpsNewerThan, useServerRead, type ServerRead } from '@/features/sync/useServerRead';
import { ESSENTIAL } from '@/services/sync/readCache';

function sortedByName(people: readonly User[]): User[] {
  return people
    .map((person) => ({ person, key: searchKey(person.displayName) + ' ' + person.id }))
    .sort((a, b) => (a.key < b.key ? -1 : 1))
    .map(({ person }) => person);
}

/** For admins: every account by name, disabled ones included, with the changes that wait on this device. */
export function usePeople(enabled = true): { people: User[]; read: ServerRead<{ users: User[] }> } {
  const read = useServerRead<{ users: User[] }>({
    name: `${ESSENTIAL}users`,
    topics: ['accounts'],
    enabled,
    fetch: (api) => api.get('/users'),
  });
  const ops = useOpsNewerThan(read.mark);
  return { people: sortedByName(replayAccountOps(read.data?.users ?? [], ops)), read };
}
