import type { EntityName } from '@boat-logging/core/sync/entities';
import { mutations, type Mutation } from '@boat-logging/core/sync/mutations';
import type { Trip } from '@boat-logging/core/trips/trip';
import { Q } from '@nozbe/watermelondb';
import type { AccountContext } from '../runtime/account-context';
import { getChunks, getRecordingIds } from '../store/chunks';
import { ENTITY_NAMES, getEntityDefinition } from '../store/entity-definitions';
import {
  isCreation,
  isResent,
  parseServerRecord,
  parseValue,
  toQueuedEntry,
  type ServerRecord,
} from '../store/entity-row';
import { createChunkMutation, deleteEntries, prependMutations, putEntries } from '../store/outbox';
import { queuePhotoChecks } from '../store/photo-queues';
import { saveServerRecords } from '../store/replica';
import type { OutboxRow } from '../store/schema';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { findBlockingEntry } from './dependencies';

const MISSING_TRIP_MESSAGE =
  'Open the app on the phone that recorded this trip, or rejoin its boat, to restore it';

/**
 * Runs once the journal has been replayed and everything pulled in a new `epoch`. Of the records
 * that the server still lacks, the user's own are queued again or kept, and the rest removed.
 */
export async function resendMissingRecords(
  { userId, services, store }: AccountContext,
  transaction: Transaction,
  epoch: string,
) {
  // Each step prepends, so the outbox ends up with chunks first and then entities in order.
  for (const entity of [...ENTITY_NAMES].reverse()) {
    const missing = await getMissingRecords(store, entity, epoch);
    const creations = missing.flatMap((record) => getOwnCreation(entity, record, userId) ?? []);
    const entries = await prependMutations(transaction, services, creations);
    const tombstones = missing.map((record) => ({ ...record, value: null }));
    await saveServerRecords(transaction, entity, tombstones);
    if (entity === 'trip') await suspendTripCreations(transaction, entries);
  }
  const chunks = await getChunks(transaction, await getMissingRecordingIds(store, epoch));
  const chunkMutations = chunks.map((chunk) => createChunkMutation(userId, chunk));
  await prependMutations(transaction, services, chunkMutations);
  // A photo's bytes travel apart from its record, so a backup can have either without the other.
  await queuePhotoChecks(transaction, await getOwnPhotoIds(store, userId));
}

async function getOwnPhotoIds(store: Store, userId: string): Promise<string[]> {
  const ownIds: string[][] = [];
  for (const entity of ENTITY_NAMES) {
    const { getPhotoIds, getAuthorId } = getEntityDefinition(entity);
    if (!getPhotoIds) continue;
    const values = (await store.getRows(entity)).map(parseValue);
    ownIds.push(values.filter((value) => getAuthorId?.(value) === userId).flatMap(getPhotoIds));
  }
  return ownIds.flat();
}

function getOwnCreation(entity: EntityName, record: ServerRecord, userId: string): Mutation | null {
  const name = `${entity}.create`;
  const value = record.value as { id: string } | null;
  if (!value || !(name in mutations)) return null;
  const definition = getEntityDefinition(entity);
  if (definition.isNeverResent || definition.getAuthorId?.(value) !== userId) return null;
  const { id, ...fields } = value;
  return { name, scopeId: record.scopeId, entityId: id, fields } as Mutation;
}

/** The records that the server has not returned in `epoch`, each with the value to resend. */
async function getMissingRecords(store: Store, entity: EntityName, epoch: string) {
  const rows = await store.getRows(entity, Q.where('epoch', Q.notEq(epoch)));
  const ids = rows.map((row) => row.id);
  const creations = (await store.getRowsBy('outbox', 'entity_id', ids)).filter(isCreation);
  const creationsById = new Map(creations.map((entry) => [entry.entity_id, entry]));
  return rows.map((row): ServerRecord => {
    const record = parseServerRecord(row);
    const creation = creationsById.get(row.id);
    if (!creation) return record;
    // A creation whose response was lost is still to be pushed, and a resent one would block it.
    if (creation.status !== 'applied') return { ...record, value: null };
    return { ...record, value: record.value ?? parseValue(row) };
  });
}

/** A trip that was resent with its latest ranges would conflict with the replay of its edits. */
function suspendTripCreations(transaction: Transaction, creations: OutboxRow[]) {
  return putEntries(
    transaction,
    creations.map((entry) => ({ ...entry, status: 'rejected', error: MISSING_TRIP_MESSAGE })),
  );
}

/** Removes the records that were kept after a restore or a removal, and have been deleted. */
export async function deleteKeptRecords(transaction: Transaction, tombstones: ServerRecord[]) {
  const ids = tombstones.map(({ id }) => id);
  const entries = await transaction.getRowsBy('outbox', 'entity_id', ids);
  // A tombstone in another scope is that of a move.
  const isDeleted = (entry: OutboxRow) =>
    tombstones.some(({ id, scopeId }) => id === entry.entity_id && scopeId === entry.scope_id);
  await deleteEntries(transaction, entries.filter(isResent).filter(isDeleted));
}

/** Queues again the log entries that were suspended with a trip that another phone has restored. */
export async function requeueUnblockedLogEntries(transaction: Transaction) {
  const entries = await transaction.getRowsBy('outbox', 'status', ['rejected']);
  const tripCreations = entries.filter(({ name }) => name === 'trip.create');
  const queuedEntries = entries
    .filter((entry) => entry.name === 'logEntry.create' && !findBlockingEntry(entry, tripCreations))
    .map(toQueuedEntry);
  await putEntries(transaction, queuedEntries);
}

/** Chunks precede their trip, so only those of the server's trips are certain to be there. */
async function getMissingRecordingIds(store: Store, epoch: string): Promise<string[]> {
  const tripRows = await store.getRows('trip', Q.where('epoch', epoch));
  const idsOnServer = tripRows.flatMap((row) => getRecordingIds(parseValue(row) as Trip));
  const chunkRows = await store.getRows('chunk', Q.where('recording_id', Q.notIn(idsOnServer)));
  return [...new Set(chunkRows.map((row) => row.recording_id))];
}
