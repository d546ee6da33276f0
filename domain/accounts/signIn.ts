import { z } from 'zod';
import { languageSchema } from '../fields';
import { displayNameSchema, emailSchema, userSchema } from './user';

export const CODE_DIGITS = 6;
export const CODE_LIFE_MINUTES = 10;

/** The pages that links open. Their token travels in the fragment, which no server or proxy sees. */
export const LINK_PAGE = '/sign-in-link';
export const SETUP_PAGE = '/setup';

/** People paste "123 456" or "123-456", and some keyboards type full-width digits. */
export const digitsOf = (typed: string): string => typed.normalize('NFKC').replace(/\D/g, '');

const tokenSchema = z.string().min(1).max(200);

/** A browser sets `cookie` to have its refresh token kept where no script can read it. */
const deliverySchema = z.object({ cookie: z.boolean().optional() });

export const codeRequestSchema = z.object({ email: emailSchema, locale: languageSchema.optional() });

export const verifySchema = z.union(
  [
    deliverySchema.extend({ email: emailSchema, code: z.string().max(200).overwrite(digitsOf) }),
    deliverySchema.extend({ token: tokenSchema }),
  ],
  { error: 'Send {email, code} or {token}, as strings.' },
);
export type SignInProof = z.infer<typeof verifySchema>;

export const heldTokenSchema = deliverySchema
  .extend({ refreshToken: tokenSchema.optional() })
  .refine(({ cookie, refreshToken }) => cookie || refreshToken, 'Send {refreshToken} or {cookie: true}.');
export type HeldToken = z.infer<typeof heldTokenSchema>;

export const setupLinkSchema = z.object({ token: tokenSchema });
export const firstAdminSchema = z.object({ displayName: displayNameSchema, email: emailSchema });
export type FirstAdmin = z.infer<typeof firstAdminSchema>;
export const setupSchema = deliverySchema.extend({
  ...setupLinkSchema.shape,
  ...firstAdminSchema.shape,
  locale: languageSchema.optional(),
});

export const grantSchema = z.object({ accessToken: z.string(), refreshToken: z.string().optional(), user: userSchema });
export type Grant = z.infer<typeof grantSchema>;
