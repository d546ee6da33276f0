import helmet from '@fastify/helmet';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { accountRoutes } from './accounts/routes';
import { requireSignIn } from './auth/requireSignIn';
import { authRoutes } from './auth/routes';
import type { ServerContext } from './context';
import { exportRoutes } from './exports/routes';
import { answerErrors } from './http/errors';
import type { Routes } from './http/routes';
import { mediaRoutes } from './media/routes';
import { messagingRoutes } from './messaging/routes';
import { socketRoutes } from './messaging/socketRoutes';
import { reportRoutes } from './reports/routes';
import { scheduleRoutes } from './schedule/routes';
import { syncRoutes } from './sync/routes';
import { teamRoutes } from './team/routes';
import { webAppSecurityPolicy } from './web/securityPolicy';
import { serveWebApp } from './web/serveWebApp';
import { workdayRoutes } from './workdays/routes';

const MAX_BODY_BYTES = 16 * 1024;

const healthRoutes: Routes = (api) => {
  api.get('/health', { schema: { summary: 'Answers 204 while the server runs' } }, (_request, reply) =>
    reply.status(204).send(),
  );
};

/** The socket signs in with its first frame. */
const OPEN_ROUTES = [healthRoutes, authRoutes, socketRoutes];
const SIGNED_IN_ROUTES = [
  syncRoutes,
  workdayRoutes,
  mediaRoutes,
  reportRoutes,
  scheduleRoutes,
  messagingRoutes,
  accountRoutes,
  teamRoutes,
  exportRoutes,
];

export interface AppOptions extends Pick<FastifyServerOptions, 'logger' | 'trustProxy'> {
  /** The folder of the built web app. Without it only the API is served. */
  webRoot?: string;
}

export async function buildApp(context: ServerContext, { webRoot, ...options }: AppOptions): Promise<FastifyInstance> {
  const app = Fastify({ ...options, bodyLimit: MAX_BODY_BYTES });
  app.setValidatorCompiler(validatorCompiler);
  answerErrors(app);
  await app.register(helmet, { contentSecurityPolicy: { useDefaults: false, directives: webAppSecurityPolicy } });
  if (webRoot) await serveWebApp(app, webRoot);

  const mount = (parent: FastifyInstance, routes: Routes): unknown =>
    parent.register(async (scope) => routes(scope.withTypeProvider<ZodTypeProvider>(), context));

  OPEN_ROUTES.forEach((routes) => mount(app, routes));
  await app.register(async (signedIn) => {
    requireSignIn(signedIn, context);
    SIGNED_IN_ROUTES.forEach((routes) => mount(signedIn, routes));
  });
  return app;
}
