import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { UserRow } from '../accounts/tables';
import type { ServerContext } from '../context';

declare module 'fastify' {
  interface FastifyRequest {
    /** Who is asking, read afresh for each request. Set on signed-in routes only. */
    actor: UserRow;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type Routes = (api: Api, context: ServerContext) => void | Promise<void>;
