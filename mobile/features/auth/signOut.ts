import { leaveAccount } from '@/features/sync/leaveAccount';
import { readStoredSession, writeStoredSession, type Farewell } from '@/services/auth/storedSession';
import { store } from '@/store';
import { revokeLeftoverToken } from './leftoverToken';
import { showSession } from './showSession';

export async function endSession(userId: string, cause: Farewell['cause']): Promise<void> {
  const stored = await readStoredSession();
  if (store.getState().session.user?.id !== userId) return;
  // Another tab has signed somebody else in, and their session is not ours to end.
  if (stored?.user && stored.user.id !== userId) return showSession(stored);

  // Stored first, so that a kill from here on cannot bring the session back.
  const leaving = { farewell: { cause, waiting: 0 } };
  await writeStoredSession(leaving);
  showSession(leaving);
  void revokeLeftoverToken();
  const waiting = await leaveAccount(userId);
  const { user, awaitedCode } = store.getState().session;
  if (user || waiting === 0) return;
  const left = { awaitedCode, farewell: { cause, waiting } };
  showSession(left);
  await writeStoredSession(left);
}

/** Works offline: the server is told when it can be reached. Waiting changes stay on the device. */
export async function signOut(): Promise<void> {
  const { user } = store.getState().session;
  if (user) await endSession(user.id, 'chosen');
}
