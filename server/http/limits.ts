import rateLimit from '@fastify/rate-limit';
import { DAY_MS, MINUTE_MS } from '@domain/time/instants';
import type { Routes } from './routes';

/** For every route that does not set its own. */
export const MAX_BODY_BYTES = 16 * 1024;

/** To receive a whole request: the largest signature takes 90 seconds on a 2G link. */
export const REQUEST_TIMEOUT_MS = 3 * MINUTE_MS;

/** Two weeks offline at 20 calls a day is 280. A phone past the limit keeps its signatures and tries again. */
export const UPLOADS_A_PERSON = { max: 1_000, timeWindow: DAY_MS };

export function withUploadLimit(routes: Routes): Routes {
  return async (api, context) => {
    await api.register(rateLimit, {
      ...UPLOADS_A_PERSON,
      keyGenerator: (request) => request.actor.id,
      allowList: (request) => request.method !== 'POST',
    });
    await routes(api, context);
  };
}
