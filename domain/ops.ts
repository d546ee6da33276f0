import { z } from 'zod';
import { accountPayloads } from './accounts/ops';
import { isErrorCode, type ErrorCode } from './errorCodes';
import { idSchema, instantSchema, type Instant } from './fields';
import { messagingPayloads } from './messaging/ops';
import { schedulePayloads } from './schedule/ops';
import type { Topic } from './wire';
import { workPayloads } from './work/ops';

export const opPayloads = { ...workPayloads, ...schedulePayloads, ...messagingPayloads, ...accountPayloads };

export type OpKind = keyof typeof opPayloads;
export type PayloadOf<Kind extends OpKind> = z.output<(typeof opPayloads)[Kind]>;
export type OpOf<Kinds extends OpKind> = {
  [Kind in Kinds]: { id: string; kind: Kind; payload: PayloadOf<Kind>; createdAt: Instant };
}[Kinds];
/** One write. `createdAt` is the moment of the tap. */
export type Op = OpOf<OpKind>;

/** The family of reads that an op changes. */
export function topicOf({ kind }: Op): Topic {
  if (kind in workPayloads) return 'work';
  if (kind in schedulePayloads) return 'schedule';
  return kind in messagingPayloads ? 'messages' : 'accounts';
}

/** `conflict`: the record had moved on and a rule settled it. `rejected`: the op can never apply. */
export type Verdict = { status: 'ok' } | Refusal | { status: 'conflict'; code: ErrorCode };
export interface Refusal {
  status: 'rejected';
  code: ErrorCode;
  message?: string;
}

export const OK: Verdict = { status: 'ok' };
export const conflict = (code: ErrorCode): Verdict => ({ status: 'conflict', code });
export const rejected = (code: ErrorCode): Refusal => ({ status: 'rejected', code });

const opSchemas = new Map<unknown, z.ZodType>(
  Object.entries(opPayloads).map(([kind, payload]) => [
    kind,
    z.object({ id: idSchema, kind: z.literal(kind), payload, createdAt: instantSchema }),
  ]),
);

/** The op in its clean form, or why it is malformed. */
export function parseOp(candidate: unknown): { op: Op } | { refusal: Refusal } {
  const schema = opSchemas.get((candidate as { kind?: unknown } | null)?.kind);
  if (!schema) return { refusal: { ...rejected('unknown_op'), message: 'kind: not a known kind of op' } };
  const parsed = schema.safeParse(candidate);
  if (parsed.success) return { op: parsed.data as Op };
  const [issue] = parsed.error.issues;
  const code = isErrorCode(issue?.message) ? issue.message : 'invalid_op';
  return { refusal: { ...rejected(code), message: `${issue?.path.join('.')}: ${issue?.message}` } };
}
