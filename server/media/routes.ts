import { z } from 'zod';
import { idSchema } from '@domain/fields';
import { MAX_SIGNATURE_BYTES } from '@domain/work/limits';
import { requireOwnerOrAdmin } from '../http/access';
import { forbidden, HttpError, notFound } from '../http/errors';
import type { Routes } from '../http/routes';
import { loadCall } from '../workdays/workStore';
import { checkPng } from './checkPng';
import { loadSignature, saveSignature, SIGNATURE_PATH } from './signatureStore';

export const mediaRoutes: Routes = (api, context) => {
  const { database } = context;
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('image/png', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));

  api.post(
    SIGNATURE_PATH,
    {
      bodyLimit: MAX_SIGNATURE_BYTES,
      schema: {
        summary: 'Stores a client’s signature, sent as image/png',
        querystring: z.object({ callId: idSchema }),
      },
    },
    async ({ actor, query: { callId }, body: png }) => {
      // The call itself may still be on its way, so an unknown id is accepted.
      const call = await loadCall(database.sql, callId);
      const hasWork = actor.role === 'employee' || actor.employee_until !== null;
      if (!hasWork || (call && call.userId !== actor.id)) throw forbidden();
      if (!Buffer.isBuffer(png)) throw new HttpError(415, 'unsupported_type', 'Send the signature as image/png.');
      checkPng(png);
      const signature = { userId: actor.id, callId, png, now: context.now() };
      return { signatureUrl: await database.write({ userId: actor.id }, (sql) => saveSignature(sql, signature)) };
    },
  );

  api.get(
    `${SIGNATURE_PATH}/:id`,
    { schema: { summary: 'A signature image', params: z.object({ id: z.hash('sha256') }) } },
    async ({ actor, params }, reply) => {
      const signature = await loadSignature(database.sql, `${SIGNATURE_PATH}/${params.id}`);
      if (!signature) throw notFound('signature');
      requireOwnerOrAdmin(actor, signature.userId);
      return reply.type('image/png').send(signature.png);
    },
  );
};
