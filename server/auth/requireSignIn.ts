import type { FastifyInstance } from 'fastify';
import { findUserRow } from '../accounts/users';
import type { ServerContext } from '../context';
import { HttpError } from '../http/errors';
import { createAccessTokenReader } from './accessTokens';

const BEARER = /^Bearer (\S+)$/i;

/** Runs before the body is read. The account is read each time, so disabling it holds from its next request. */
export function requireSignIn(scope: FastifyInstance, context: ServerContext): void {
  const readToken = createAccessTokenReader(context);
  scope.decorateRequest('actor');
  scope.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    const token = BEARER.exec(request.headers.authorization ?? '')?.[1];
    const grant = token && (await readToken(token));
    const actor = grant && (await findUserRow(context.database.sql, 'id', grant.userId));
    if (!actor) throw new HttpError(401, 'unauthorized', 'The access token is missing, wrong or expired.');
    if (!actor.active) throw new HttpError(401, 'account_disabled', 'This account is disabled.');
    request.actor = actor;
  });
}
