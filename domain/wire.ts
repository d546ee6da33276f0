import { z } from 'zod';
import type { ErrorCode } from './errorCodes';
import { idSchema, localDateSchema, type Instant } from './fields';
import type { Verdict } from './ops';
import { daysBetween } from './time/calendar';

export const MAX_OPS_A_REQUEST = 200;
export const MAX_SYNC_BYTES = 4 * 1024 * 1024;
export const MAX_RANGE_DAYS = 3 * 366;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
}

/** Ops are checked one by one, so that a malformed one is rejected by itself. */
export const syncRequestSchema = z.object({
  ops: z.array(z.unknown()).max(MAX_OPS_A_REQUEST),
  /** The epoch the phone last saw. When the server's differs it applies nothing, so that resent work goes first. */
  epoch: z.string().max(64).optional(),
});

export type OpResult = Verdict & { id: string | null };

export interface SyncResponse {
  results: OpResult[];
  serverTime: Instant;
  timeZone: string;
  /** Changes when the database is restored from a backup. */
  epoch: string;
}

export const dateRangeSchema = z
  .object({ from: localDateSchema, to: localDateSchema })
  .refine(({ from, to }) => from <= to, 'range_reversed')
  .refine(({ from, to }) => !(daysBetween(from, to) >= MAX_RANGE_DAYS), 'range_too_long');

export const personRangeSchema = dateRangeSchema.safeExtend({ userId: idSchema.optional() });
export const idParamsSchema = z.object({ id: idSchema });

/** The families of reads that go stale together. */
export const TOPICS = ['work', 'schedule', 'messages', 'accounts'] as const;
export type Topic = (typeof TOPICS)[number];
