import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { noop } from 'es-toolkit/function';
import { Client } from 'pg';
import { SECOND_MS } from '@boat-logging/core/time/durations';
import type { ServerServices } from '../../services';
import { EVENT_CHANNEL, type ServerEvent } from './publish-event';

const RECONNECT_DELAY_MS = SECOND_MS;
const PROBE_INTERVAL_MS = 15 * SECOND_MS;
const RESPONSE_TIMEOUT_MS = 10 * SECOND_MS;

export interface EventHandlers {
  handleEvent: (event: ServerEvent) => void;
  /** Called after every connection. Events published before it may have been lost. */
  handleListening: () => void;
}

/** Receives the events of every server process. Returns the function that stops it. */
export function startEventListener(
  { settings, logger }: ServerServices,
  { handleEvent, handleListening }: EventHandlers,
): () => Promise<void> {
  const controller = new AbortController();
  const { signal } = controller;

  function handleNotification({ payload = '' }) {
    try {
      handleEvent(JSON.parse(payload) as ServerEvent);
    } catch (err) {
      logger.error({ err }, 'NOTIFY payload is not a realtime event');
    }
  }

  async function listenUntilDisconnected() {
    const client = new Client({
      connectionString: settings.databaseUrl,
      application_name: 'realtime-listener',
      connectionTimeoutMillis: RESPONSE_TIMEOUT_MS,
      query_timeout: RESPONSE_TIMEOUT_MS,
    });
    // A lost connection can emit a second error, which would end the process if unhandled.
    client.on('error', noop);
    client.on('notification', handleNotification);
    // A connection that only listens would never notice that its peer has gone.
    const probeTimer = setInterval(() => {
      client.query('select 1').catch((error: unknown) => client.emit('error', error));
    }, PROBE_INTERVAL_MS);
    try {
      await client.connect();
      await client.query(`listen ${EVENT_CHANNEL}`);
      handleListening();
      await once(client, 'end', { signal });
    } catch (err) {
      if (!signal.aborted) logger.warn({ err }, 'Realtime listener disconnected');
    } finally {
      clearInterval(probeTimer);
      await client.end();
    }
  }

  async function listenUntilStopped() {
    while (!signal.aborted) {
      await listenUntilDisconnected();
      await setTimeout(RECONNECT_DELAY_MS, undefined, { signal }).catch(noop);
    }
  }

  const listening = listenUntilStopped();
  return () => {
    controller.abort();
    return listening;
  };
}
