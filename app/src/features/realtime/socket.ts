import {
  CLOSE_CODES,
  HEARTBEAT_INTERVAL_MS,
  SOCKET_PATH,
  type ClientFrame,
  type ServerFrame,
} from '@boat-logging/core/realtime/protocol';
import { Observable, timeout } from 'rxjs';
import type { NetworkService } from '../../services/services';

/** A socket that loses its signal can stay open indefinitely, so two missed heartbeats end it. */
const IDLE_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;

export type SendFrame = (frame: ClientFrame) => void;

export class TokenRefusedError extends Error {}

/** Opens and authenticates one socket, and emits each frame received. Errors when it closes. */
export function observeSocket(network: NetworkService, accessToken: string) {
  return new Observable<{ frame: ServerFrame; sendFrame: SendFrame }>((subscriber) => {
    const socket = network.createSocket(network.serverUrl.replace(/^http/, 'ws') + SOCKET_PATH);
    const sendFrame: SendFrame = (frame) => socket.send(JSON.stringify(frame));
    socket.onopen = () => sendFrame({ kind: 'authenticate', accessToken });
    socket.onmessage = ({ data }) => {
      try {
        subscriber.next({ frame: JSON.parse(String(data)) as ServerFrame, sendFrame });
      } catch (error) {
        subscriber.error(error);
      }
    };
    socket.onerror = () => subscriber.error(new Error('WebSocket failed'));
    socket.onclose = ({ code }) =>
      subscriber.error(
        code === CLOSE_CODES.unauthorized
          ? new TokenRefusedError('WebSocket server refused accessToken')
          : new Error(`WebSocket closed with code ${code}`),
      );
    return () => {
      // Android ignores close() until the handshake has completed.
      socket.onopen = () => socket.close();
      socket.close();
    };
  }).pipe(timeout(IDLE_TIMEOUT_MS));
}
