import type {} from '@fastify/websocket';
import type { Routes } from '../http/routes';

const SERVICE_RESTART = 1012;

/** An app refetches whenever its socket reconnects, which is how it learns what the lost events said. */
export function withReconnectAfterGap(socketRoutes: Routes): Routes {
  return async (api, context) => {
    await socketRoutes(api, context);
    context.events.onGap(() => api.websocketServer?.clients.forEach((socket) => socket.close(SERVICE_RESTART)));
  };
}
