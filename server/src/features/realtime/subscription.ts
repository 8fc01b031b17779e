import type { WebSocket } from '@fastify/websocket';
import type { Coordinates } from '@boat-logging/core/geo/coordinates';
import type { Vessel } from '@boat-logging/core/positions/vessel';
import type { Channel, ChannelEvent } from '@boat-logging/core/realtime/events';
import { sendFrame } from './transport';

/** An authenticated socket. */
export interface Connection {
  socket: WebSocket;
  userId: string;
  subscriptions: Map<Channel, Subscription>;
  /** Closes the socket if its token or session is no longer valid. Never rejects. */
  verifySession: () => Promise<unknown>;
}

export interface Subscription {
  connection: Connection;
  channel: Channel;
  centre?: Coordinates;
  status: 'pending' | 'allowed' | 'denied';
  /** The vessels that the subscriber has, by id. */
  vessels: Map<string, Vessel>;
  /** None of `vessels` is stale until this time. 0 if they have not been checked. */
  freshUntil: number;
}

/** Subscriptions by channel. */
export type SubscriptionIndex = Partial<Record<Channel, Subscription[]>>;

/** The id in `thread:ID` or `group:ID`. */
export function getChannelId(channel: Channel): string {
  return channel.slice(channel.indexOf(':') + 1);
}

/** False once the client has cancelled or replaced the subscription. */
export function isCurrent(subscription: Subscription): boolean {
  return subscription.connection.subscriptions.get(subscription.channel) === subscription;
}

export function sendEvent(subscription: Subscription, event: ChannelEvent): void {
  const { connection, channel } = subscription;
  if (isCurrent(subscription)) sendFrame(connection.socket, { kind: 'event', channel, event });
}
