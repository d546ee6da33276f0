import type { HeldToken } from '@domain/accounts/signIn';

/** Where a device keeps its one refresh token. */
export interface TokenStore {
  /** Set in a browser, whose token is in a cookie that no script can read. `read` then only tells if there is one. */
  inCookie?: boolean;
  /** Undefined when there is none. Rejects when that cannot be known, as on a locked phone. */
  read(): Promise<string | undefined>;
  write(refreshToken: string): Promise<void>;
}

export function presentToken({ inCookie }: TokenStore, refreshToken: string): HeldToken {
  return inCookie ? { cookie: true } : { refreshToken };
}

export interface DeviceTokens extends TokenStore {
  clear(): Promise<void>;
}
