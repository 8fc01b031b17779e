import type { WebSocket } from '@fastify/websocket';
import {
  ClientFrame,
  CLOSE_CODES,
  HEARTBEAT_INTERVAL_MS,
  type ServerFrame,
} from '@boat-logging/core/realtime/protocol';
import { SECOND_MS } from '@boat-logging/core/time/durations';
import { compileJsonValidator } from '../../http/validation';

const MAX_BUFFERED_BYTES = 512 * 1024;
const MAX_FRAMES_PER_HEARTBEAT = 200;
const CLOSE_HANDSHAKE_TIMEOUT_MS = SECOND_MS;

const validateFrame = compileJsonValidator(ClientFrame);

function parseFrame(data: Buffer): ClientFrame | null {
  try {
    const frame: unknown = JSON.parse(data.toString());
    return validateFrame(frame) ? null : (frame as ClientFrame);
  } catch {
    return null;
  }
}

/** The client catches up when it reconnects, so nothing is queued for it. */
function terminateIfSlow(socket: WebSocket): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
}

/** Does nothing once the socket is closing. */
export function sendJson(socket: WebSocket, json: string | Buffer): void {
  terminateIfSlow(socket);
  if (socket.readyState === socket.OPEN) socket.send(json, { binary: false });
}

export function sendFrame(socket: WebSocket, frame: ServerFrame): void {
  sendJson(socket, JSON.stringify(frame));
}

export function closeSocket(socket: WebSocket, code: number, reason: string): void {
  socket.close(code, reason);
  setTimeout(() => socket.terminate(), CLOSE_HANDSHAKE_TIMEOUT_MS).unref();
}

interface TransportHandlers {
  handleFrame: (frame: ClientFrame) => void;
  handleHeartbeat: () => void;
}

/** Passes on valid frames, and ends a socket that is unresponsive or exceeds a limit. */
export function startTransport(
  socket: WebSocket,
  { handleFrame, handleHeartbeat }: TransportHandlers,
): void {
  let isPongPending = false;
  let frameCount = 0;

  const heartbeatTimer = setInterval(() => {
    if (isPongPending) {
      socket.terminate();
      return;
    }
    isPongPending = true;
    frameCount = 0;
    socket.ping();
    handleHeartbeat();
  }, HEARTBEAT_INTERVAL_MS);

  socket.on('close', () => clearInterval(heartbeatTimer));
  socket.on('pong', () => (isPongPending = false));
  // Each ping from the client queues an automatic pong.
  socket.on('ping', () => terminateIfSlow(socket));
  socket.on('message', (data: Buffer) => {
    if (socket.readyState !== socket.OPEN) return;
    frameCount += 1;
    if (frameCount > MAX_FRAMES_PER_HEARTBEAT) {
      closeSocket(socket, CLOSE_CODES.policyViolation, 'Too many frames');
      return;
    }
    const frame = parseFrame(data);
    if (frame) handleFrame(frame);
    else closeSocket(socket, CLOSE_CODES.policyViolation, 'Frame is not a valid ClientFrame');
  });
}
