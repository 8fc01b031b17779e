import type { Message } from '../chat/message';
import type { Vessel } from '../positions/vessel';

/** `user` is the signed-in user's own channel. */
export type Channel = `thread:${string}` | `group:${string}` | 'nearby' | 'user';

export type ChannelEvent =
  /** Sent after every connection, so that the subscriber catches up on what it missed. */
  | { type: 'subscribed' }
  /** The user may not, or may no longer, read the channel. */
  | { type: 'denied' }
  | { type: 'messageChanged'; message: Message }
  /** A snapshot replaces every vessel that the subscriber has. */
  | { type: 'vesselsChanged'; isSnapshot: boolean; vessels: Vessel[]; removedIds: string[] }
  | { type: 'inboxChanged' }
  | { type: 'groupsChanged' }
  /** A phone whose cursor for the scope is below `version` has changes to pull. */
  | { type: 'scopeChanged'; scopeId: string; version: number }
  | { type: 'scopeRemoved' };
