import cookies from '@fastify/cookie';
import rateLimit from '@fastify/rate-limit';
import type { FastifyReply, FastifyRequest } from 'fastify';
import {
  codeRequestSchema,
  heldTokenSchema,
  setupLinkSchema,
  setupSchema,
  verifySchema,
  type Grant,
  type HeldToken,
} from '@domain/accounts/signIn';
import type { Routes } from '../http/routes';
import { issueAccessToken } from './accessTokens';
import { REFRESHES_AN_ADDRESS, SIGN_INS_AN_ADDRESS } from './limits';
import { pruneHourly } from './prune';
import { refreshCookie } from './refreshCookie';
import { requestCode } from './requestCode';
import { endSession, refreshSession, type OpenSession } from './sessions';
import { createFirstAdmin, requireSetupToken } from './setup';
import { verifyProof } from './verifyProof';

export const authRoutes: Routes = async (api, context) => {
  await api.register(cookies);
  await api.register(rateLimit, { global: false });
  api.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));
  pruneHourly(api, context);
  const cookie = refreshCookie(context);
  const config = { rateLimit: SIGN_INS_AN_ADDRESS };

  const heldToken = (request: FastifyRequest & { body: HeldToken }): string =>
    request.body.refreshToken ?? cookie.read(request) ?? '';

  async function grant(reply: FastifyReply, { refreshToken, user }: OpenSession, inCookie?: boolean): Promise<Grant> {
    const accessToken = await issueAccessToken(context, user.id);
    if (!inCookie) return { accessToken, refreshToken, user };
    cookie.write(reply, refreshToken);
    return { accessToken, user };
  }

  /** A browser holds one session, so the one whose cookie is overwritten ends. */
  async function grantNew(reply: FastifyReply, session: OpenSession, inCookie?: boolean): Promise<Grant> {
    const replaced = inCookie && cookie.read(reply.request);
    if (replaced) await endSession(context, replaced);
    return grant(reply, session, inCookie);
  }

  api.post(
    '/auth/request',
    { config, schema: { summary: 'Sends a sign-in code and link to an account', body: codeRequestSchema } },
    async ({ body }, reply) => {
      await requestCode(context, body.email, body.locale);
      return reply.status(204).send();
    },
  );

  api.post(
    '/auth/verify',
    { config, schema: { summary: 'Exchanges a code or a link token for a session', body: verifySchema } },
    async ({ body }, reply) => grantNew(reply, await verifyProof(context, body), body.cookie),
  );

  api.post(
    '/auth/refresh',
    {
      config: { rateLimit: REFRESHES_AN_ADDRESS },
      schema: { summary: 'Exchanges a refresh token for its successor and an access token', body: heldTokenSchema },
    },
    async (request, reply) => grant(reply, await refreshSession(context, heldToken(request)), request.body.cookie),
  );

  api.post(
    '/auth/sign-out',
    { config, schema: { summary: 'Ends the session of a refresh token', body: heldTokenSchema } },
    async (request, reply) => {
      await endSession(context, heldToken(request));
      if (request.body.cookie) cookie.clear(reply);
      return reply.status(204).send();
    },
  );

  api.post(
    '/auth/setup/check',
    { config, schema: { summary: 'Checks the set-up link and gives the company’s time zone', body: setupLinkSchema } },
    async ({ body }) => {
      await requireSetupToken(context, context.database.sql, body.token);
      return { timeZone: context.settings.timeZone };
    },
  );

  api.post(
    '/auth/setup',
    { config, schema: { summary: 'Makes the first admin and signs them in', body: setupSchema } },
    async ({ body }, reply) => grantNew(reply, await createFirstAdmin(context, body), body.cookie),
  );
};
