import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { webAppSecurityPolicy } from '../web/securityPolicy';

/** Browsers refuse these over plain HTTP, with errors. The company's other subdomains are not ours to bind. */
const HTTPS_ONLY = { 'strict-transport-security': 'max-age=31536000', 'cross-origin-opener-policy': 'same-origin' };

export async function sendSecurityHeaders(app: FastifyInstance, context: ServerContext): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: webAppSecurityPolicy },
    xFrameOptions: { action: 'deny' },
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
  app.addHook('onRequest', (request, reply, done) => {
    if (request.protocol === 'https' || context.publicUrl.startsWith('https:')) void reply.headers(HTTPS_ONLY);
    done();
  });
}
