import type { LogEntry } from '@boat-logging/core/log-entries/log-entry';
import type { Mutation } from '@boat-logging/core/sync/mutations';
import type { Chunk, Trip } from '@boat-logging/core/trips/trip';
import type { Services } from '../services/services';
import { toQueuedEntry } from './entity-row';
import { defineLocalValue } from './local-value';
import { rebuildRecords } from './replica';
import type { OutboxRow } from './schema';
import type { Transaction } from './transaction';

export type UuidSource = Pick<Services, 'generateUuid'>;

/** The sequence numbers assigned so far: `start` inclusive, `end` exclusive. */
const sequenceRange = defineLocalValue('outboxSequenceRange', { start: 0, end: 0 });

/** Appends `mutations` to the outbox and applies them to the visible records. */
export async function queueMutations(
  transaction: Transaction,
  uuids: UuidSource,
  mutations: Mutation[],
) {
  if (mutations.length === 0) return;
  const { start, end } = await sequenceRange.getValue(transaction);
  sequenceRange.setValue(transaction, { start, end: end + mutations.length });
  await putEntries(transaction, createEntries(uuids, mutations, end));
}

/** Like `queueMutations`, but ahead of every existing entry. */
export async function prependMutations(
  transaction: Transaction,
  uuids: UuidSource,
  mutations: Mutation[],
): Promise<OutboxRow[]> {
  const range = await sequenceRange.getValue(transaction);
  const start = range.start - mutations.length;
  sequenceRange.setValue(transaction, { ...range, start });
  const entries = createEntries(uuids, mutations, start);
  await putEntries(transaction, entries);
  return entries;
}

export async function putEntries(transaction: Transaction, entries: OutboxRow[]) {
  transaction.putRows('outbox', entries);
  await rebuildRecords(transaction, entries);
}

export async function deleteEntries(transaction: Transaction, entries: OutboxRow[]) {
  transaction.deleteRows('outbox', entries);
  await rebuildRecords(transaction, entries);
}

/** Deletes every entry of the records, and within the scopes, that `deletions` delete. */
export async function finalizeDeletions(transaction: Transaction, deletions: OutboxRow[]) {
  const ids = deletions.map((entry) => entry.entity_id);
  await deleteEntries(transaction, [
    ...(await transaction.getRowsBy('outbox', 'entity_id', ids)),
    ...(await transaction.getRowsBy('outbox', 'scope_id', ids)),
  ]);
}

/** Returns the entries with `status` to the queue, in their original order. */
export async function requeueEntries(transaction: Transaction, status: OutboxRow['status']) {
  const entries = await transaction.getRowsBy('outbox', 'status', [status]);
  await putEntries(transaction, entries.map(toQueuedEntry));
}

export function createChunkMutation(userId: string, { recordingId, ...fields }: Chunk): Mutation {
  return { name: 'recording.appendChunk', scopeId: userId, entityId: recordingId, fields };
}

/** The creations of a trip and its `logEntries`, in the order that the server needs. */
export function createTripMutations({ id, ...trip }: Trip, logEntries: LogEntry[]): Mutation[] {
  const scopeId = trip.boatId;
  return [
    { name: 'trip.create', scopeId, entityId: id, fields: trip },
    ...logEntries.map(({ id: entityId, ...fields }): Mutation => ({
      name: 'logEntry.create',
      scopeId,
      entityId,
      fields,
    })),
  ];
}

function createEntries(uuids: UuidSource, mutations: Mutation[], firstSequence: number) {
  return mutations.map((mutation, index): OutboxRow => ({
    id: uuids.generateUuid(),
    sequence: firstSequence + index,
    scope_id: mutation.scopeId,
    entity_id: mutation.entityId,
    name: mutation.name,
    fields: JSON.stringify(mutation.fields),
    status: 'queued',
    failure_count: 0,
    error: null,
  }));
}
