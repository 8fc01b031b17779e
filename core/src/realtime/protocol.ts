import { Type, type Static } from 'typebox';
import { Latitude, Longitude, StrictObject } from '../api/primitives';
import { SECOND_MS } from '../time/durations';
import type { Channel, ChannelEvent } from './events';

export const SOCKET_PATH = '/realtime';
export const HEARTBEAT_INTERVAL_MS = 20 * SECOND_MS;

export const CLOSE_CODES = {
  goingAway: 1001,
  policyViolation: 1008,
  internalError: 1011,
  unauthorized: 4401,
} as const;

const ID_PATTERN = '[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}';

/** The channel names that a client can subscribe to, by kind. */
export const CHANNEL_PATTERNS = {
  user: 'user',
  nearby: 'nearby',
  thread: `thread:${ID_PATTERN}`,
  group: `group:${ID_PATTERN}`,
};

const ChannelName = Type.Unsafe<Channel>(
  Type.String({ pattern: `^(${Object.values(CHANNEL_PATTERNS).join('|')})$` }),
);

export const ClientFrame = Type.Union([
  StrictObject({ kind: Type.Literal('authenticate'), accessToken: Type.String() }),
  /** Replaces the socket's subscription to the same channel. `nearby` requires `centre`. */
  StrictObject({
    kind: Type.Literal('subscribe'),
    channel: ChannelName,
    centre: Type.Optional(StrictObject({ lat: Latitude, lon: Longitude })),
  }),
  StrictObject({ kind: Type.Literal('unsubscribe'), channel: ChannelName }),
]);
export type ClientFrame = Static<typeof ClientFrame>;

export type ServerFrame =
  | { kind: 'authenticated' }
  /** React Native does not report the protocol's own pings. */
  | { kind: 'heartbeat' }
  | { kind: 'event'; channel: Channel; event: ChannelEvent };
