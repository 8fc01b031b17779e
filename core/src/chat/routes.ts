import { Type, type Static } from 'typebox';
import { EmptyObject, IdParams, Nullable, StrictObject, Uuid } from '../api/primitives';
import type { Route } from '../api/route';
import { Profile } from '../profiles/profile';
import { Message } from './message';

/** Counting stops here, so that its cost does not grow with the backlog. */
export const MAX_UNREAD_COUNT = 100;

const Counter = Type.Integer({ minimum: 0, maximum: Number.MAX_SAFE_INTEGER });
const PageQuery = StrictObject({ cursor: Type.Optional(Counter) });

const Thread = StrictObject({
  /** A group's thread has the id of the group. */
  id: Uuid,
  title: Type.String(),
  /** The other user of a direct thread. Null in a group's thread. */
  peer: Nullable(Profile),
});
export type Thread = Static<typeof Thread>;

const ThreadDetails = StrictObject({ ...Thread.properties, isPeerBlocked: Type.Boolean() });
export type ThreadDetails = Static<typeof ThreadDetails>;

const InboxEntry = StrictObject({
  ...Thread.properties,
  lastMessage: Message,
  unreadCount: Type.Integer(),
});
export type InboxEntry = Static<typeof InboxEntry>;

const { id, kind, body, position } = Message.properties;
const NewMessage = StrictObject({ id, kind, body, position });
export type NewMessage = Static<typeof NewMessage>;

export const chatRoutes = {
  getInbox: {
    method: 'GET',
    url: '/inbox',
    summary: "List the user's threads, the most recently active first",
    query: PageQuery,
    response: StrictObject({ items: Type.Array(InboxEntry), nextCursor: Nullable(Counter) }),
  },
  getUnreadCount: {
    method: 'GET',
    url: '/inbox/unread-count',
    summary: `Count the unread messages of all threads, up to ${MAX_UNREAD_COUNT}`,
    response: StrictObject({ unreadCount: Type.Integer() }),
  },
  getThreadSender: {
    method: 'GET',
    url: '/threads/:id/sender',
    summary: 'Get who has written to the user in a direct thread, even a closed one',
    params: IdParams,
    response: StrictObject({ senderId: Nullable(Uuid) }),
  },
  openDirectThread: {
    method: 'PUT',
    url: '/users/:id/thread',
    summary: 'Get the direct thread with a user, creating it if necessary',
    params: IdParams,
    response: StrictObject({ threadId: Uuid }),
  },
  getThread: {
    method: 'GET',
    url: '/threads/:id',
    summary: 'Describe a thread',
    params: IdParams,
    response: ThreadDetails,
  },
  getMessages: {
    method: 'GET',
    url: '/threads/:id/messages',
    summary: "List a thread's messages, the newest first",
    params: IdParams,
    query: PageQuery,
    response: StrictObject({ items: Type.Array(Message), nextCursor: Nullable(Counter) }),
  },
  sendMessage: {
    method: 'POST',
    url: '/threads/:id/messages',
    summary: 'Send a message. Repeating its id returns the stored message',
    params: IdParams,
    body: NewMessage,
    response: Message,
  },
  markRead: {
    method: 'PUT',
    url: '/threads/:id/read',
    summary: 'Mark the messages up to a sequence number as read',
    params: IdParams,
    body: StrictObject({ sequence: Counter }),
    response: EmptyObject,
  },
  editMessage: {
    method: 'PATCH',
    url: '/messages/:id',
    summary: "Change the text of the user's own message within 15 minutes",
    params: IdParams,
    body: StrictObject({ body }),
    response: Message,
  },
  deleteMessage: {
    method: 'DELETE',
    url: '/messages/:id',
    summary: "Delete the user's own message within 15 minutes",
    params: IdParams,
    response: Message,
  },
} as const satisfies Record<string, Route>;
