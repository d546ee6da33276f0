import { ACCOUNT_CODES } from './accounts/codes';
import { MESSAGING_CODES } from './messaging/codes';
import { SCHEDULE_CODES } from './schedule/codes';
import { WORK_CODES } from './work/codes';

export const GENERAL_CODES = [
  'bad_request',
  'invalid_op',
  'unknown_op',
  'unauthorized',
  'forbidden',
  'not_found',
  'too_large',
  'too_many_requests',
  'unsupported_type',
  'range_reversed',
  'range_too_long',
  'server_error',
  'no_connection',
  'storage_failed',
  'newer_data',
] as const;

/** Every refusal and conflict has one of these codes, and the app translates by code. */
const ERROR_CODES = [...GENERAL_CODES, ...WORK_CODES, ...ACCOUNT_CODES, ...SCHEDULE_CODES, ...MESSAGING_CODES] as const;
export type ErrorCode = (typeof ERROR_CODES)[number];

export function isErrorCode(text: unknown): text is ErrorCode {
  return ERROR_CODES.some((code) => code === text);
}

export class CodedError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string = code,
  ) {
    super(message);
  }
}
