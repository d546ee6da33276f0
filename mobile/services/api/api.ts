import { CodedError, type ErrorCode } from '@domain/errorCodes';

/** The one error shape. Anything that is not our server's own answer is `no_connection`, with no status. */
export class ApiError extends CodedError {
  constructor(
    code: ErrorCode,
    readonly status?: number,
  ) {
    super(code);
  }
}

export type Query = Record<string, string | number | undefined>;

/** The server, as one account sees it. Every method rejects with an ApiError. */
export interface Api {
  get<Body>(path: string, query?: Query): Promise<Body>;
  getBytes(path: string, query?: Query): Promise<Uint8Array>;
  post<Body>(path: string, body: unknown): Promise<Body>;
  postPng<Body>(path: string, png: Uint8Array, query?: Query): Promise<Body>;
  /** For the socket. Pass a token that the server refused to get a fresh one. */
  accessToken(refusedToken?: string): Promise<string>;
}
