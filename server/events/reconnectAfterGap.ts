import type { WebSocket } from '@fastify/websocket';
import type { Routes } from '../http/routes';

const SERVICE_RESTART = 1012;

/** An app refetches whenever its socket reconnects, which is how it learns what the lost events said. */
export function withReconnectAfterGap(socketRoutes: Routes): Routes {
  return async (api, context) => {
    await socketRoutes(api, context);
    const open = new Set<WebSocket>();
    api.websocketServer.on('connection', (socket) => {
      open.add(socket);
      socket.on('close', () => open.delete(socket));
    });
    context.events.onGap(() => open.forEach((socket) => socket.close(SERVICE_RESTART)));
  };
}
