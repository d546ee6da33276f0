import { createHash, createHmac, randomBytes } from 'node:crypto';
import type { ServerContext } from '../context';

type Purpose = 'code' | 'successor' | 'setup' | 'cookie';

export const randomToken = (): string => randomBytes(32).toString('base64url');

export const hashToken = (token: string): string => createHash('sha256').update(token).digest('base64url');

/** A value that only this company's server can compute, and that is of no use for another purpose. */
export function derive({ settings }: ServerContext, purpose: Purpose, input = ''): string {
  return createHmac('sha256', settings.tokenSecret).update(`${purpose}:${input}`).digest('base64url');
}
