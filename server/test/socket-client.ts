import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';
import { SOCKET_PATH } from '@boat-logging/core/realtime/protocol';

const WAIT_OPTIONS = { timeout: 15_000, interval: 10 };

export function waitUntil(predicate) {
  return vi.waitUntil(predicate, WAIT_OPTIONS);
}

/** Opens a socket that is not authenticated, and that ends with the test. */
export async function openSocket(server, options = {}) {
  const socket = new WebSocket(server.url.replace(/^http/, 'ws') + SOCKET_PATH, options);
  onTestFinished(() => socket.terminate());
  const frames = [];
  let closeCode;
  socket.on('message', (data) => frames.push(JSON.parse(data)));
  socket.on('close', (code) => (closeCode = code));
  await once(socket, 'open');

  const sendFrame = (frame) => socket.send(JSON.stringify(frame));
  /** The events received on `channel`, of any type unless `types` are given. */
  const getEvents = (channel, ...types) =>
    frames
      .filter((frame) => frame.channel === channel)
      .map(({ event }) => event)
      .filter(({ type }) => types.length === 0 || types.includes(type));

  /** Resolves to "subscribed" or "denied". A vessel channel's snapshot has arrived by then. */
  async function subscribe(channel, centre?) {
    const startIndex = getEvents(channel).length;
    const findEvent = (predicate) => getEvents(channel).slice(startIndex).find(predicate);
    sendFrame({
      kind: 'subscribe',
      channel,
      centre: centre && { lat: centre.lat, lon: centre.lon },
    });
    const reply = await waitUntil(() =>
      findEvent(({ type }) => type === 'subscribed' || type === 'denied'),
    );
    if (reply.type === 'subscribed' && /^(nearby|group)/.test(channel)) {
      await waitUntil(() => findEvent(({ isSnapshot }) => isSnapshot));
    }
    return reply.type;
  }

  return {
    socket,
    frames,
    sendFrame,
    getEvents,
    subscribe,
    waitForEvent: (channel, type) => waitUntil(() => getEvents(channel, type).at(-1)),
    /** Resolves to the close code. */
    waitForClose: () => waitUntil(() => closeCode),
    /** Waits for everything already published. The second reply follows the first one's batch. */
    async waitForDeliveries() {
      await subscribe(`thread:${randomUUID()}`);
      await subscribe(`thread:${randomUUID()}`);
    },
    /** The list that the events of `channel` add up to. */
    getVessels(channel) {
      const vesselsById = new Map();
      for (const { isSnapshot, vessels, removedIds } of getEvents(channel, 'vesselsChanged')) {
        if (isSnapshot) vesselsById.clear();
        for (const id of removedIds) vesselsById.delete(id);
        for (const vessel of vessels) vesselsById.set(vessel.id, vessel);
      }
      return [...vesselsById.values()];
    },
  };
}

/** Opens a socket as the user of `client`. */
export async function connectSocket(server, { accessToken }, options = {}) {
  const socketClient = await openSocket(server, options);
  socketClient.sendFrame({ kind: 'authenticate', accessToken });
  await once(socketClient.socket, 'message');
  return socketClient;
}
