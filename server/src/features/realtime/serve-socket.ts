import type { WebSocket } from '@fastify/websocket';
import { CLOSE_CODES, type ClientFrame } from '@boat-logging/core/realtime/protocol';
import { RequestError } from '../../http/request-error';
import type { ServerServices } from '../../services';
import { authenticateUser } from '../accounts/sessions';
import type { Dispatcher } from './dispatcher';
import type { Connection } from './subscription';
import { closeSocket, sendFrame, startTransport } from './transport';

const MAX_SUBSCRIPTION_COUNT = 32;

/** Requires `authenticate` as the first frame, before the first heartbeat. */
export function serveSocket(
  services: ServerServices,
  dispatcher: Dispatcher,
  socket: WebSocket,
): void {
  let authorizationHeader: string | undefined;
  let connection: Connection | undefined;

  async function verifySession() {
    try {
      return await authenticateUser(services, authorizationHeader);
    } catch (err) {
      if (err instanceof RequestError) {
        closeSocket(socket, CLOSE_CODES.unauthorized, 'accessToken is missing, expired or revoked');
      } else {
        services.logger.error({ err }, 'Socket session check failed');
        closeSocket(socket, CLOSE_CODES.internalError, 'Session check failed');
      }
      return null;
    }
  }

  async function authenticateSocket(accessToken: string) {
    authorizationHeader = `Bearer ${accessToken}`;
    const identity = await verifySession();
    if (!identity || socket.readyState !== socket.OPEN) return;
    connection = { socket, userId: identity.userId, subscriptions: new Map(), verifySession };
    dispatcher.addConnection(connection);
    sendFrame(socket, { kind: 'authenticated' });
  }

  function handleFrame(frame: ClientFrame) {
    if (frame.kind === 'authenticate' && authorizationHeader === undefined) {
      void authenticateSocket(frame.accessToken);
    } else if (frame.kind === 'authenticate' || !connection) {
      closeSocket(socket, CLOSE_CODES.policyViolation, 'Authenticate once, before any other frame');
    } else if (frame.kind === 'unsubscribe') {
      connection.subscriptions.delete(frame.channel);
    } else {
      const { channel, centre } = frame;
      const { subscriptions } = connection;
      subscriptions.set(channel, {
        connection,
        channel,
        centre,
        status: 'pending',
        vessels: new Map(),
        freshUntil: 0,
      });
      if (subscriptions.size <= MAX_SUBSCRIPTION_COUNT) dispatcher.requestBatch();
      else closeSocket(socket, CLOSE_CODES.policyViolation, 'Too many subscriptions');
    }
  }

  startTransport(socket, {
    handleFrame,
    handleHeartbeat() {
      if (connection) sendFrame(socket, { kind: 'heartbeat' });
      void verifySession();
    },
  });
}
