import { z } from 'zod';
import { instantSchema, languageSchema } from '../fields';
import { cleanText, lineSchema } from '../text';

export const ROLES = ['employee', 'admin'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export const emailSchema = z
  .string({ error: 'email_invalid' })
  .overwrite((typed) => cleanText(typed).toLowerCase())
  .pipe(z.email({ pattern: z.regexes.html5Email, error: 'email_invalid' }).max(254, 'email_invalid'));

export const displayNameSchema = lineSchema({ max: 80, blank: 'name_required', tooLong: 'name_too_long' });

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string(),
  role: roleSchema,
  active: z.boolean(),
  locale: languageSchema,
  createdAt: instantSchema,
  /** Whether an unread message sends this person a mail. */
  messageMails: z.boolean(),
  /** When a phone of theirs last reached the server, to the minute. */
  lastSyncAt: instantSchema.optional(),
});
export type User = z.infer<typeof userSchema>;
