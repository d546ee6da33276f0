import { z } from 'zod';
import { grantSchema } from '@domain/accounts/signIn';
import { userSchema } from '@domain/accounts/user';
import { instantSchema } from '@domain/fields';

export const errorSchema = z.object({ code: z.string(), message: z.string() });

const opResultSchema = z.object({
  id: z.string().nullable(),
  status: z.enum(['ok', 'conflict', 'rejected']),
  ...errorSchema.partial().shape,
});

/** A schema, a media type, or null for no content. Any other route answers JSON in the shape of a domain record. */
export const ANSWERS: Record<string, z.ZodType | string | null> = {
  'GET /health': null,
  'POST /auth/request': null,
  'POST /auth/verify': grantSchema,
  'POST /auth/refresh': grantSchema,
  'POST /auth/sign-out': null,
  'POST /auth/setup/check': z.object({ timeZone: z.string() }),
  'POST /auth/setup': grantSchema,
  'POST /sync': z.object({
    results: z.array(opResultSchema),
    serverTime: instantSchema,
    timeZone: z.string(),
    epoch: z.string(),
  }),
  'POST /media/signature': z.object({ signatureUrl: z.string() }),
  'GET /media/signature/:id': 'image/png',
  'GET /me': userSchema,
  'GET /users': z.object({ users: z.array(userSchema) }),
  'GET /calls/:id/report.pdf': 'application/pdf',
  'GET /export/hours.csv': 'text/csv',
  'GET /export/calls.csv': 'text/csv',
};
