import type { AxiosAdapter, AxiosRequestConfig } from 'axios';
import { createAccessTokens, isRefusal, type AccessTokens, type AccountOptions } from './accessTokens';
import type { Api } from './api';
import { createTransport, FILE_TIMEOUT_MS } from './transport';

export interface ApiOptions extends AccountOptions {
  baseUrl: string;
  /** Replaces the network, for simulations. */
  adapter?: AxiosAdapter;
}

export interface AccountApi extends Api {
  resetAccessToken: AccessTokens['reset'];
}

/** The server for one account. It never sends with another account's token. */
export function createApi({ baseUrl, adapter, ...account }: ApiOptions): AccountApi {
  const send = createTransport(baseUrl, adapter);
  const tokens = createAccessTokens(send, account);

  async function sendSignedIn<Body>(request: AxiosRequestConfig): Promise<Body> {
    const sendWith = (token: string): Promise<Body> =>
      send({ ...request, headers: { ...request.headers, Authorization: `Bearer ${token}` } });
    const token = await tokens.get();
    try {
      return await sendWith(token);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      return sendWith(await tokens.get(token));
    }
  }

  return {
    get: (url, params) => sendSignedIn({ url, params }),
    getBytes: (url, params) => sendSignedIn({ url, params, responseType: 'arraybuffer', timeout: FILE_TIMEOUT_MS }),
    post: (url, data) => sendSignedIn({ method: 'POST', url, data }),
    postPng: (url, png, params) =>
      sendSignedIn({
        method: 'POST',
        url,
        params,
        // A copy, because axios would send the whole buffer that a view is part of.
        data: new Uint8Array(png).buffer,
        headers: { 'Content-Type': 'image/png' },
        timeout: FILE_TIMEOUT_MS,
      }),
    accessToken: tokens.get,
    resetAccessToken: tokens.reset,
  };
}
