import { SECOND_MS } from '@boat-logging/core/time/durations';
import { retry } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand';
import {
  DEV_PATHS,
  type CaughtPush,
  type DevConfig,
  type DevServerState,
} from '../../server/dev-api';
import type { CaughtMail } from '../../server/mail-catcher';

const CLOCK_REQUEST_TIMEOUT_MS = 30 * SECOND_MS;

interface ConnectionState extends DevServerState {
  isConnected: boolean;
  /** Oldest first. */
  messages: CaughtMail[];
  /** Oldest first. */
  pushes: CaughtPush[];
}

export interface DevServerClient {
  url: string;
  config: DevConfig;
  store: StoreApi<ConnectionState>;
  /** Resolves after the server has run the periodic tasks that became due. */
  raiseClockOffset: (offsetMs: number) => Promise<void>;
}

async function sendRequest(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`${url} responded with status ${response.status}`);
  return response;
}

async function fetchJson<Body>(url: string): Promise<Body> {
  const response = await sendRequest(url);
  return (await response.json()) as Body;
}

/** Waits for the server. `store` then follows the server's state, across restarts too. */
export async function connectToDevServer(url: string): Promise<DevServerClient> {
  const config = await retry(() => fetchJson<DevConfig>(url + DEV_PATHS.config), {
    delay: SECOND_MS,
  });
  const store = createStore<ConnectionState>(() => ({
    isConnected: false,
    clockOffsetMs: 0,
    mailCount: 0,
    messages: [],
    pushCount: 0,
    pushes: [],
    isDemoReady: false,
  }));

  async function refreshMessages() {
    store.setState({ messages: await fetchJson<CaughtMail[]>(url + DEV_PATHS.mail) });
  }

  async function refreshPushes() {
    const pushes = await fetchJson<CaughtPush[]>(url + DEV_PATHS.pushes);
    // Responses can arrive out of order, and an outdated list would be delivered again.
    if (pushes.length === store.getState().pushCount) store.setState({ pushes });
  }

  const events = new EventSource(url + DEV_PATHS.state);
  events.addEventListener('error', () => store.setState({ isConnected: false }));
  events.addEventListener('message', ({ data }: MessageEvent<string>) => {
    const state = JSON.parse(data) as DevServerState;
    if (state.mailCount !== store.getState().messages.length) refreshMessages().catch(console.warn);
    if (state.pushCount !== store.getState().pushes.length) refreshPushes().catch(console.warn);
    store.setState({ ...state, isConnected: true });
  });
  await new Promise((resolve) => events.addEventListener('message', resolve, { once: true }));

  return {
    url,
    config,
    store,
    async raiseClockOffset(offsetMs) {
      await sendRequest(url + DEV_PATHS.clock, {
        method: 'PUT',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ offsetMs }),
        signal: AbortSignal.timeout(CLOCK_REQUEST_TIMEOUT_MS),
      });
    },
  };
}
