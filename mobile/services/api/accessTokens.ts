import { grantSchema } from '@domain/accounts/signIn';
import type { User } from '@domain/accounts/user';
import { ApiError } from './api';
import { presentToken, type TokenStore } from './tokenStore';
import type { Transport } from './transport';

export type SignOutCause = 'unauthorized' | 'account_disabled';

export interface AccountOptions {
  userId: string;
  tokenStore: TokenStore;
  /** The server ended this account's session, or the device now holds somebody else's. */
  onSignedOut(cause: SignOutCause): void;
  /** The account as the server has it, after each refresh. */
  onUser(user: User): void;
}

export interface AccessTokens {
  get(refusedToken?: string): Promise<string>;
  /** Takes the token of a new sign-in, or forgets the current one. */
  reset(accessToken?: string): void;
}

export const isRefusal = (error: unknown): error is ApiError => error instanceof ApiError && error.status === 401;

export function createAccessTokens(send: Transport, account: AccountOptions): AccessTokens {
  const { userId, tokenStore, onSignedOut, onUser } = account;
  // Replaced at each sign-in and sign-out, so that a refresh still under way cannot touch the next session.
  let session: { token?: string; refreshing?: Promise<string> } = {};

  const readHeld = (): Promise<string | undefined> =>
    tokenStore.read().catch(() => {
      throw new ApiError('no_connection');
    });

  async function exchange(): Promise<{ accessToken: string; user: User }> {
    const held = await readHeld();
    if (!held) throw new ApiError('unauthorized', 401);
    const answer = await send({ method: 'POST', url: '/auth/refresh', data: presentToken(tokenStore, held) });
    const grant = grantSchema.safeParse(answer).data;
    if (!grant) throw new ApiError('no_connection');
    if (grant.user.id !== userId) throw new ApiError('unauthorized', 401);
    if (grant.refreshToken && (await readHeld()) === held) {
      // If this fails, the held token stays good: its successor is never used.
      await tokenStore.write(grant.refreshToken).catch(() => undefined);
    }
    return grant;
  }

  async function refresh(own: typeof session): Promise<string> {
    try {
      // Other tabs may have moved the cookie on twice while this request travelled.
      const grant = await exchange().catch((error: unknown) =>
        tokenStore.inCookie && isRefusal(error) ? exchange() : Promise.reject(error),
      );
      own.token = grant.accessToken;
      if (own === session) onUser(grant.user);
      return grant.accessToken;
    } catch (error) {
      if (own === session && isRefusal(error))
        onSignedOut(error.code === 'account_disabled' ? error.code : 'unauthorized');
      throw error;
    } finally {
      own.refreshing = undefined;
    }
  }

  return {
    async get(refusedToken) {
      if (session.token === refusedToken) session.token = undefined;
      return session.token ?? (session.refreshing ??= refresh(session));
    },
    reset(token) {
      session = { token };
    },
  };
}
