import { isAccountOp } from '@domain/accounts/ops';
import { withChange } from '@domain/accounts/rules';
import type { User } from '@domain/accounts/user';
import { useOpsNewerThan, useServerRead, type ServerRead } from '@/features/sync/useServerRead';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { userUpdated } from '@/store/session';

/** Each answer updates the session, by whose role the app routes. A stored answer never does: it may be older. */
export function useOwnAccountRead(): ServerRead<User> {
  const dispatch = useAppDispatch();
  return useServerRead({
    name: 'me',
    topics: ['accounts'],
    async fetch(api) {
      const user = await api.get<User>('/me');
      dispatch(userUpdated(user));
      return user;
    },
  });
}

/** The person signed in, with their own changes that wait on this device. */
export function useOwnAccount(): { user: User | undefined; refresh(): Promise<unknown> } {
  const { mark, refresh } = useOwnAccountRead();
  const known = useAppSelector((state) => state.session.user);
  const changes = useOpsNewerThan(mark)
    .filter(isAccountOp)
    .map((op) => op.payload)
    .filter((change) => change.userId === known?.id);
  // Rights are the server's to give, so a waiting change of role shows nothing yet.
  return { user: known && { ...changes.reduce(withChange, known), role: known.role }, refresh };
}
