import { setTimeout } from 'node:timers/promises';
import { CLOSE_CODES } from '@boat-logging/core/realtime/protocol';
import { SECOND_MS } from '@boat-logging/core/time/durations';
import { createCoalescingLoop } from '../../jobs/coalescing-loop';
import type { ServerServices } from '../../services';
import { deliverBatch, type BatchEvent } from './deliver-batch';
import type { EventHandlers } from './event-listener';
import type { Connection } from './subscription';
import { closeSocket } from './transport';

const BATCH_INTERVAL_MS = 100;
/** A vessel becomes stale without any event. */
const IDLE_BATCH_INTERVAL_MS = 5 * SECOND_MS;
/** A phone has one socket, and leaves a dead one behind for 40 s at each loss of signal. */
const MAX_SOCKETS_PER_USER = 50;

export interface Dispatcher extends EventHandlers {
  /** The connection is removed when its socket closes. */
  addConnection: (connection: Connection) => void;
  requestBatch: () => void;
  /** Resolves when the running batch has ended. */
  stopDispatcher: () => Promise<void>;
}

/**
 * Runs every access check and delivery of this process in batches that never overlap. A change
 * that commits during a check is therefore applied after the check's result, by the next batch.
 */
export function startDispatcher(services: ServerServices): Dispatcher {
  const connections = new Set<Connection>();
  const socketCountsByUser = new Map<string, number>();
  const queuedEvents: BatchEvent[] = [];
  const { requestRun: requestBatch, waitUntilIdle } = createCoalescingLoop(() =>
    Promise.all([runBatch(), setTimeout(BATCH_INTERVAL_MS)]),
  );
  const idleTimer = setInterval(requestBatch, IDLE_BATCH_INTERVAL_MS).unref();

  async function runBatch() {
    try {
      await deliverBatch(services, [...connections], queuedEvents.splice(0));
    } catch (err) {
      services.logger.error({ err }, 'Realtime batch failed');
      // Any client may have missed an event. Reconnecting checks it again and makes it catch up.
      for (const { socket } of connections) {
        closeSocket(socket, CLOSE_CODES.internalError, 'Delivery failed');
      }
    }
  }

  function changeSocketCount(userId: string, difference: number): number {
    const socketCount = (socketCountsByUser.get(userId) ?? 0) + difference;
    if (socketCount === 0) socketCountsByUser.delete(userId);
    else socketCountsByUser.set(userId, socketCount);
    return socketCount;
  }

  return {
    addConnection(connection) {
      const { socket, userId } = connection;
      connections.add(connection);
      socket.on('close', () => {
        connections.delete(connection);
        changeSocketCount(userId, -1);
      });
      if (changeSocketCount(userId, 1) > MAX_SOCKETS_PER_USER) {
        closeSocket(socket, CLOSE_CODES.policyViolation, 'Too many sockets');
      }
    },
    requestBatch,
    handleEvent(event) {
      if (connections.size === 0) return;
      queuedEvents.push(event);
      requestBatch();
    },
    handleListening() {
      // Queued as an event, so that it also follows a check that is already running.
      queuedEvents.push({ type: 'eventsLost' });
      requestBatch();
    },
    async stopDispatcher() {
      clearInterval(idleTimer);
      connections.clear();
      await waitUntilIdle();
    },
  };
}
