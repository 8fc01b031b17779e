import { Type, type Static } from 'typebox';
import { Nullable, StrictObject, StringEnum, Timestamp, Uuid } from '../api/primitives';
import { ErrorBody, type Route } from '../api/route';

export const PUSH_MAX_ENTRIES = 200;
export const PUSH_MAX_BYTES = 1024 * 1024;

const JsonObject = Type.Record(Type.String(), Type.Unknown());
const Cursor = Type.Integer({ minimum: 0, maximum: Number.MAX_SAFE_INTEGER });

/** The position of an accepted entry in the server's order of writes. */
const Receipt = StrictObject({
  entryId: Uuid,
  acceptedAt: Timestamp,
  /** The entries that must be applied before this one. */
  previousIds: Type.Array(Uuid),
});
export type Receipt = Static<typeof Receipt>;

/** `name` and `fields` are validated per entry, so one invalid entry does not fail its request. */
const OutboxEntry = StrictObject({
  id: Uuid,
  scopeId: Uuid,
  entityId: Uuid,
  name: Type.String({ maxLength: 64 }),
  fields: JsonObject,
  /** Present if the entry is replayed after a restore. Its rejection is then not final. */
  receipt: Type.Optional(Receipt),
});
export type OutboxEntry = Static<typeof OutboxEntry>;

/**
 * `applied` and `rejected` are final and are returned again for a repeated id.
 * `failed` is an internal error: the entry may be retried, and later entries were not processed.
 */
const PushOutcome = StrictObject({
  id: Uuid,
  status: StringEnum(['applied', 'rejected', 'failed']),
  error: Type.Optional(ErrorBody),
});
export type PushOutcome = Static<typeof PushOutcome>;

/** The current value of a record in one scope. Null `data` is a tombstone. */
const Change = StrictObject({ entity: Type.String(), id: Uuid, data: Nullable(JsonObject) });
export type Change = Static<typeof Change>;

export const syncRoutes = {
  push: {
    method: 'POST',
    url: '/sync/push',
    summary: 'Apply outbox entries in order, each at most once',
    body: StrictObject({
      /** If it differs from the server's epoch, nothing is applied: 409 `epoch_changed`. */
      epoch: Type.Optional(Nullable(Uuid)),
      entries: Type.Array(OutboxEntry, { maxItems: PUSH_MAX_ENTRIES }),
      /** The phone's time at the request. It lets the server correct a slow clock. */
      sentAt: Type.Optional(Timestamp),
    }),
    response: StrictObject({ outcomes: Type.Array(PushOutcome), receipts: Type.Array(Receipt) }),
  },
  pull: {
    method: 'POST',
    url: '/sync/pull',
    summary: "Get the user's scopes and a page of changes past each cursor",
    body: StrictObject({
      /** If it differs from the server's epoch, the cursors are treated as 0. */
      epoch: Nullable(Uuid),
      cursors: Type.Array(StrictObject({ scopeId: Uuid, cursor: Cursor }), { maxItems: 1000 }),
    }),
    response: StrictObject({
      epoch: Uuid,
      scopes: Type.Array(
        StrictObject({ scopeId: Uuid, cursor: Cursor, changes: Type.Array(Change) }),
      ),
      /** Scopes among `cursors` that the user was explicitly removed from, or that were deleted. */
      removedScopeIds: Type.Array(Uuid),
      hasMore: Type.Boolean(),
      /** If the epoch differs: the user's latest applied entries, which need no replay. */
      appliedEntryIds: Type.Optional(Type.Array(Uuid)),
    }),
  },
} as const satisfies Record<string, Route>;
