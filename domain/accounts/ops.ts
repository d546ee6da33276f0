import { z } from 'zod';
import { idSchema, languageSchema } from '../fields';
import type { Op, OpOf } from '../ops';
import { displayNameSchema, emailSchema, roleSchema } from './user';

/** What an admin fills in to create or correct an account. */
export const accountFormSchema = z.object({ displayName: displayNameSchema, email: emailSchema, role: roleSchema });
export type AccountFields = z.infer<typeof accountFormSchema>;

export const accountPayloads = {
  'user.create': accountFormSchema.extend({ userId: idSchema, locale: languageSchema.optional() }),
  'user.update': accountFormSchema.partial().extend({
    userId: idSchema,
    active: z.boolean().optional(),
    locale: languageSchema.optional(),
    messageMails: z.boolean().optional(),
  }),
};

export type AccountOpKind = keyof typeof accountPayloads;
export type AccountOp = OpOf<AccountOpKind>;

export function isAccountOp(op: Op): op is AccountOp {
  return op.kind in accountPayloads;
}
