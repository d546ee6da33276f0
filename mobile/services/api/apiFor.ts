import { deviceTokens } from '@/services/auth/deviceTokens';
import { store } from '@/store';
import { sessionRefused, userUpdated } from '@/store/session';
import { createApi, type AccountApi } from './createApi';
import { serverUrl } from './serverUrl';

const clients = new Map<string, AccountApi>();

/** The app's client for an account. It is the same object each time, and works only while that account is signed in. */
export function apiFor(userId: string): AccountApi {
  const isSignedIn = (): boolean => store.getState().session.user?.id === userId;
  const api =
    clients.get(userId) ??
    createApi({
      baseUrl: serverUrl,
      userId,
      tokenStore: { ...deviceTokens, read: async () => (isSignedIn() ? deviceTokens.read() : undefined) },
      onSignedOut: (cause) => store.dispatch(sessionRefused({ userId, cause })),
      onUser: (user) => store.dispatch(userUpdated(user)),
    });
  clients.set(userId, api);
  return api;
}
