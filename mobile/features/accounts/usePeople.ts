import type { User } from '@domain/accounts/user';
import { ESSENTIAL } from '@/services/sync/readCache';
import { useServerRead, type ServerRead } from '@/features/sync/useServerRead';

/** For admins: every account by name, disabled ones included. */
export function usePeople(): { people: User[]; read: ServerRead<{ users: User[] }> } {
  const read = useServerRead<{ users: User[] }>({
    name: `${ESSENTIAL}users`,
    topics: ['accounts'],
    fetch: (api) => api.get('/users'),
  });
  return { people: read.data?.users ?? [], read };
}
