import { Type, type Static } from 'typebox';
import { Nullable, StrictObject, StringEnum, Timestamp, Uuid } from '../api/primitives';
import { Position } from '../positions/position';
import { Profile } from '../profiles/profile';

export const MESSAGE_MAX_LENGTH = 2000;

export const Message = StrictObject({
  id: Uuid,
  threadId: Uuid,
  sender: Profile,
  kind: StringEnum(['text', 'assist', 'invite']),
  body: Type.String({ maxLength: MESSAGE_MAX_LENGTH }),
  position: Nullable(Position),
  sentAt: Timestamp,
  editedAt: Nullable(Timestamp),
  isDeleted: Type.Boolean(),
  /** The thread's counter when the message was sent. It orders the thread. */
  sequence: Type.Integer(),
  /** The thread's counter at the message's latest change. The higher version wins. */
  version: Type.Integer(),
});
export type Message = Static<typeof Message>;
