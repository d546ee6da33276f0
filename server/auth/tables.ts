import type { Language } from '@domain/fields';

/** A person has at most one: a new request replaces it. */
export interface SignInCodeRow {
  user_id: string;
  code_hash: string;
  link_hash: string;
  wrong_tries: number;
  locale: Language | null;
  expires_at: string;
}

export interface SessionRow {
  id: string;
  user_id: string;
  token_hash: string;
  previous_hash: string | null;
  revoked: 0 | 1;
  expires_at: string;
}

export type AttemptKind = 'request' | 'wrong_code';

export interface AuthTables {
  sign_in_codes: SignInCodeRow;
  sign_in_attempts: { user_id: string; kind: AttemptKind; at: string };
  first_sign_ins: { user_id: string; at: string };
  sessions: SessionRow;
}
