import { grantSchema, type FirstAdmin, type Grant, type SignInProof } from '@domain/accounts/signIn';
import type { Language } from '@domain/fields';
import { ApiError } from '@/services/api/api';
import { serverUrl } from '@/services/api/serverUrl';
import { presentToken } from '@/services/api/tokenStore';
import { createTransport } from '@/services/api/transport';
import { deviceTokens } from './deviceTokens';

const send = createTransport(serverUrl);
const post = <Body>(url: string, data: object): Promise<Body> => send({ method: 'POST', url, data });

async function postForGrant(url: string, data: object): Promise<Grant> {
  const grant = grantSchema.safeParse(await post(url, { ...data, cookie: deviceTokens.inCookie })).data;
  if (!grant) throw new ApiError('no_connection');
  return grant;
}

/** The routes that need no access token. */
export const authRequests = {
  requestCode: (email: string, locale: Language): Promise<void> => post('/auth/request', { email, locale }),
  verify: (proof: SignInProof): Promise<Grant> => postForGrant('/auth/verify', proof),
  checkSetupLink: (token: string): Promise<{ timeZone: string }> => post('/auth/setup/check', { token }),
  setUp: (token: string, admin: FirstAdmin, locale: Language): Promise<Grant> =>
    postForGrant('/auth/setup', { token, ...admin, locale }),
  signOut: (refreshToken: string): Promise<void> => post('/auth/sign-out', presentToken(deviceTokens, refreshToken)),
};
