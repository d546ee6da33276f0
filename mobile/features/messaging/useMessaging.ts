import { useEffect, useSyncExternalStore } from 'react';
import type { User } from '@domain/accounts/user';
import { CodedError } from '@domain/errorCodes';
import { useAccount } from '@/features/sync/useAccount';
import type { ServerRead } from '@/features/sync/useServerRead';
import { openMessaging, type Messaging } from '@/services/messaging/openMessaging';
import type { ListView, ThreadView } from '@/services/messaging/threadViews';
import { connectToServer } from '@/services/socket/connectToServer';
import type { Account } from '@/services/sync/account';
import { useAppSelector } from '@/store/hooks';

type OwnMessaging = Messaging & { me: Pick<User, 'id' | 'role'> };

const opened = new WeakMap<Account, OwnMessaging>();

/** One for each account, and a new one when its role changes. It outlasts the session by a render at sign-out. */
function messagingOf(account: Account, user: User | null | undefined): OwnMessaging {
  const held = opened.get(account);
  if (held && held.me.role === (user?.role ?? held.me.role)) return held;
  if (!user) throw new Error('useMessaging needs somebody signed in.');
  const messaging = { ...openMessaging(account, user, connectToServer), me: user };
  opened.set(account, messaging);
  return messaging;
}

export function useMessaging(): OwnMessaging {
  const user = useAppSelector((state) => state.session.user);
  return messagingOf(useAccount(), user);
}

export function useThreadList(): ListView {
  const { subscribe, list } = useMessaging();
  return useSyncExternalStore(subscribe, list);
}

export function useThread(threadId: string): ThreadView {
  const { subscribe, thread, watch } = useMessaging();
  useEffect(() => watch(threadId), [watch, threadId]);
  return useSyncExternalStore(subscribe, () => thread(threadId));
}

/** A view's loading state, as `ReadFallback` takes it. */
export function readOf(
  { isLoaded, error }: Pick<ListView, 'isLoaded' | 'error'>,
  refresh: () => Promise<unknown>,
): Pick<ServerRead<unknown>, 'state' | 'error' | 'refresh'> {
  const failed = error instanceof CodedError && error.code === 'no_connection' ? 'offline' : 'error';
  return { state: isLoaded ? 'ready' : error ? failed : 'loading', error, refresh };
}
