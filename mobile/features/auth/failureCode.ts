import { CodedError, type ErrorCode } from '@domain/errorCodes';

/** Signing in is requests, whose errors have codes, and writes to the device. */
export const failureCode = (error: unknown): ErrorCode => (error instanceof CodedError ? error.code : 'storage_failed');
