import { z } from 'zod';
import { idSchema } from '../fields';
import { characterCount, isBlank } from '../text';

export const MAX_MESSAGE_CHARACTERS = 2000;
export const MAX_RECIPIENTS = 1000;

/** An accent counts with its letter, however the keyboard wrote it. */
export const messageLength = (text: string): number => characterCount(text.normalize('NFC'));

/** A message is kept exactly as typed: it is checked, and never cleaned. */
export const messageTextSchema = z
  .string({ error: 'message_blank' })
  .refine((text) => !isBlank(text), 'message_blank')
  .refine((text) => messageLength(text) <= MAX_MESSAGE_CHARACTERS, 'message_too_long');

export const clientTempIdSchema = z.string().regex(/^[^\u0000]{1,128}$/);
export const seqSchema = z.int().min(0);

export const messagingPayloads = {
  'message.send': z.object({
    threadId: idSchema,
    text: messageTextSchema,
    clientTempId: clientTempIdSchema,
    callId: idSchema.optional(),
  }),
  'message.broadcast': z.object({
    threadIds: z.array(idSchema).min(1, 'recipients_required').max(MAX_RECIPIENTS, 'recipients_too_many'),
    text: messageTextSchema,
    clientTempId: clientTempIdSchema,
  }),
  'thread.read': z.object({ threadId: idSchema, seq: seqSchema }),
};

/** Each thread's copy of a broadcast is a message of its own. */
export const copyTempId = (clientTempId: string, threadId: string): string => `${clientTempId}:${threadId}`;
