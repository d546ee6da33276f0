import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { basename } from 'node:path';
import { NEVER_A_PAGE } from './pagePaths';

const CONTENT_HASH_IN_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Serves the built web app in `webRoot`. Call it on the root instance, so that its hook sees every route. */
export function serveWebApp(app: FastifyInstance, webRoot: string): void {
  void app.register(fastifyStatic, {
    root: webRoot,
    preCompressed: true,
    cacheControl: false,
    setHeaders: setCacheHeaders,
  });

  // Pages share their paths with API routes (/team), so the request's headers decide which one is meant.
  app.addHook('onRequest', (request, reply, done) => {
    if (request.method !== 'GET' && request.method !== 'HEAD') return done();
    if (asksForPage(request)) return void reply.sendFile('index.html');
    void reply.header('vary', 'Accept, Authorization');
    done();
  });
}

function asksForPage({ headers, url }: FastifyRequest): boolean {
  return headers.authorization === undefined && !!headers.accept?.includes('text/html') && !NEVER_A_PAGE.test(url);
}

function setCacheHeaders(reply: FastifyReply, path: string): void {
  const name = basename(path);
  void reply.headers({
    'cache-control': CONTENT_HASH_IN_NAME.test(name) ? 'public, max-age=31536000, immutable' : 'no-cache',
    vary: name.startsWith('index.html') ? 'Accept, Authorization, Accept-Encoding' : 'Accept-Encoding',
  });
}
