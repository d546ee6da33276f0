import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { MINUTE_MS, SECOND_MS } from '@domain/time/instants';
import type { ServerContext } from '../context';

export const ACCESS_TOKEN_LIFE_MS = 15 * MINUTE_MS;
const REMEMBERED_TOKENS = 5_000;

export interface AccessGrant {
  userId: string;
  expiresAtMs: number;
}

const keyOf = ({ settings }: ServerContext): Uint8Array => Buffer.from(settings.tokenSecret, 'base64url');

export function issueAccessToken(context: ServerContext, userId: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setExpirationTime(new Date(Date.parse(context.now()) + ACCESS_TOKEN_LIFE_MS))
    .sign(keyOf(context));
}

export type AccessTokenReader = (token: string) => Promise<AccessGrant | undefined>;

/** The reader gives undefined for a forged or expired token. It checks each signature once. */
export function createAccessTokenReader(context: ServerContext): AccessTokenReader {
  const verified = new LRUCache<string, AccessGrant>({ max: REMEMBERED_TOKENS });

  async function verify(token: string, currentDate: Date): Promise<AccessGrant | undefined> {
    const result = await jwtVerify(token, keyOf(context), { algorithms: ['HS256'], currentDate }).catch(
      () => undefined,
    );
    const { sub, exp } = result?.payload ?? {};
    if (!sub || !exp) return undefined;
    const grant = { userId: sub, expiresAtMs: exp * SECOND_MS };
    verified.set(token, grant);
    return grant;
  }

  return async (token) => {
    const now = new Date(context.now());
    const grant = verified.get(token) ?? (await verify(token, now));
    return grant && grant.expiresAtMs > now.getTime() ? grant : undefined;
  };
}
