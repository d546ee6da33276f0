import type { FirstAdmin, Grant, SignInProof } from '@domain/accounts/signIn';
import type { Language } from '@domain/fields';
import { leaveAccount } from '@/features/sync/leaveAccount';
import { apiFor } from '@/services/api/apiFor';
import { authRequests } from '@/services/auth/authRequests';
import { deviceTokens } from '@/services/auth/deviceTokens';
import { writeStoredSession, type StoredSession } from '@/services/auth/storedSession';
import { store } from '@/store';
import { inTurn } from './leftoverToken';
import { showSession } from './showSession';

async function awaitCode(awaitedCode: StoredSession['awaitedCode']): Promise<void> {
  const { user, farewell } = store.getState().session;
  if (user) return;
  showSession({ farewell, awaitedCode });
  // Without it the step is only forgotten at a restart.
  await writeStoredSession({ farewell, awaitedCode }).catch(() => undefined);
}

export async function sendCode(email: string, language: Language): Promise<void> {
  await authRequests.requestCode(email, language);
  await awaitCode({ email, sentAt: Date.now() });
}

export const forgetAwaitedCode = (): Promise<void> => awaitCode(undefined);

/** A link can be opened while somebody is signed in. They are signed out only once it has proved good. */
async function enter({ accessToken, refreshToken = '', user }: Grant): Promise<void> {
  const former = store.getState().session.user;
  // A browser's former session is ended by the server, as it replaces the cookie.
  const formerToken = !deviceTokens.inCookie && (await deviceTokens.read().catch(() => undefined));
  await deviceTokens.write(refreshToken);
  await writeStoredSession({ user });
  if (formerToken) authRequests.signOut(formerToken).catch(() => undefined);
  if (former && former.id !== user.id) {
    showSession({});
    await leaveAccount(former.id).catch(() => undefined);
  }
  apiFor(user.id).resetAccessToken(accessToken);
  showSession({ user });
}

export const signIn = (proof: SignInProof): Promise<void> =>
  inTurn(async () => enter(await authRequests.verify(proof)));

export const setUpCompany = (token: string, admin: FirstAdmin, language: Language): Promise<void> =>
  inTurn(async () => enter(await authRequests.setUp(token, admin, language)));
