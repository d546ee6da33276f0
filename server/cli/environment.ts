import { z } from 'zod';
import { emailSchema } from '@domain/accounts/user';

const NAMED_PROXIES = ['loopback', 'linklocal', 'uniquelocal'] as const;
const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(NAMED_PROXIES)]);
const listed = (text: string): string[] => text.split(',').map((item) => item.trim());

const isOrigin = (text: string): boolean => URL.canParse(text) && new URL(text).href === `${new URL(text).origin}/`;
const isSender = (text: string): boolean => emailSchema.safeParse(/<([^<>]*)>$/.exec(text)?.[1] ?? text).success;

const environmentSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database'),
    SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./, error: 'must look like smtps://user:password@host:465' }),
    MAIL_FROM: z.string().refine(isSender, 'must look like staff@example.com or "Company <staff@example.com>"'),
    PUBLIC_URL: z
      .string()
      .refine((text) => /^https?:/i.test(text) && isOrigin(text), 'must look like https://staff.example.com (no path)')
      .transform((text) => new URL(text).origin),
    TRUST_PROXY: z
      .string()
      .transform(listed)
      .refine(
        (proxies) => proxies.every((proxy) => proxySchema.safeParse(proxy).success),
        'must list the addresses of your proxies, such as loopback or 10.0.0.0/8',
      ),
  })
  .partial()
  .refine(({ SMTP_URL, MAIL_FROM }) => !SMTP_URL || MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'is needed with SMTP_URL',
  });

export type Environment = z.infer<typeof environmentSchema>;

/** An empty variable counts as unset. Errors never repeat a value, which may hold a password. */
export function readEnvironment(variables: NodeJS.ProcessEnv = process.env): Environment {
  const trimmed = Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = environmentSchema.safeParse(Object.fromEntries(trimmed));
  if (result.success) return result.data;
  throw new Error(result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`).join(' '));
}
