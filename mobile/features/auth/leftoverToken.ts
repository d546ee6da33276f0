import { authRequests } from '@/services/auth/authRequests';
import { deviceTokens } from '@/services/auth/deviceTokens';
import { readStoredSession } from '@/services/auth/storedSession';

let lastTurn: Promise<unknown> = Promise.resolve();

/** Sign-ins and revocations take turns, or a late revocation would wipe the new token. */
export function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const result = lastTurn.then(work);
  lastTurn = result.catch(() => undefined);
  return result;
}

/**
 * A token with nobody signed in was left by an offline sign-out, or by an earlier install on iOS. It signs nobody in,
 * and is kept only until the server has ended its session.
 */
export function revokeLeftoverToken(): Promise<void> {
  return inTurn(async () => {
    const stored = await readStoredSession();
    const token = stored && !stored.user && (await deviceTokens.read());
    if (!token) return;
    await authRequests.signOut(token);
    await deviceTokens.clear();
  }).catch(() => undefined);
}
