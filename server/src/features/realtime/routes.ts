import { fastifyWebsocket } from '@fastify/websocket';
import type { FastifyInstance } from 'fastify';
import { CLOSE_CODES, SOCKET_PATH } from '@boat-logging/core/realtime/protocol';
import type { ServerServices } from '../../services';
import { startDispatcher } from './dispatcher';
import { startEventListener } from './event-listener';
import { serveSocket } from './serve-socket';
import { closeSocket } from './transport';

const MAX_CLIENT_FRAME_BYTES = 2048;

export async function registerRealtimeRoutes(
  server: FastifyInstance,
  services: ServerServices,
): Promise<void> {
  const dispatcher = startDispatcher(services);
  const stopEventListener = startEventListener(services, dispatcher);
  server.addHook('onClose', async () => {
    await stopEventListener();
    await dispatcher.stopDispatcher();
  });

  await server.register(fastifyWebsocket, {
    options: { maxPayload: MAX_CLIENT_FRAME_BYTES },
    // The default waits 30 s for each phone that has lost its signal.
    preClose(done) {
      for (const socket of server.websocketServer.clients) {
        closeSocket(socket, CLOSE_CODES.goingAway, 'Server is shutting down');
      }
      server.websocketServer.close(done);
    },
  });
  server.get(SOCKET_PATH, { websocket: true }, (socket) =>
    serveSocket(services, dispatcher, socket),
  );
}
