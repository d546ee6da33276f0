import { z } from 'zod';
import type { ErrorCode } from '../errorCodes';
import type { Instant } from '../fields';
import type { PayloadOf } from '../ops';
import type { Topic } from '../wire';
import type { Message, Thread } from './records';

export const PAGE_MESSAGES = 50;
export const MAX_PAGE_MESSAGES = 200;
export const MAX_SEARCH_CHARACTERS = 200;

const seqParameter = z.coerce.number().int().min(0).max(2_000_000_000).optional();

export const pageQuerySchema = z.object({
  after: seqParameter,
  before: seqParameter,
  limit: z.coerce.number().int().min(1).default(PAGE_MESSAGES),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export const searchQuerySchema = z.object({
  q: z.string().max(MAX_SEARCH_CHARACTERS),
  cursor: z
    .string()
    .regex(/^[\w:.-]{1,80}$/)
    .optional(),
});

/** A `seq` means something only within one `epoch`: a restore starts another. */
export interface ThreadsResponse {
  threads: Thread[];
  epoch: string;
}

export interface MessagesResponse {
  messages: Message[];
  epoch: string;
}

export interface SearchResponse {
  messages: Message[];
  /** Set while older messages remain to be searched. */
  cursor?: string;
}

export type ClientFrame =
  | { type: 'auth'; accessToken: string }
  | ({ type: 'message.send'; writtenAt?: Instant } & PayloadOf<'message.send'>)
  | ({ type: 'thread.read'; clientTempId?: string } & PayloadOf<'thread.read'>)
  | { type: 'ping' };

export type ServerFrame =
  | { type: 'ready'; epoch: string }
  | { type: 'auth.expiring' }
  | { type: 'message.ack'; clientTempId: string; id: string }
  | { type: 'message.new'; message: Message }
  | { type: 'thread.ack'; clientTempId: string }
  | { type: 'thread.unread'; threadId: string; unreadForEmployee: number; unreadForAdmins: number; thread: Thread }
  | { type: 'changed'; topic: Topic }
  /** `refused`: the write can never apply. After any other error it may be sent again. */
  | { type: 'error'; code: ErrorCode; clientTempId?: string; refused?: boolean }
  | { type: 'pong' };
