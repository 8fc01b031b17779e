import type { EntityName } from '@boat-logging/core/sync/entities';
import { mutations, type Mutation } from '@boat-logging/core/sync/mutations';
import type { Trip } from '@boat-logging/core/trips/trip';
import { Q } from '@nozbe/watermelondb';
import type { AccountContext } from '../runtime/account-context';
import { getChunks, getRecordingIds, getTripChunks } from '../store/chunks';
import { ENTITY_NAMES, getEntityDefinition } from '../store/entity-definitions';
import { parseServerRecord, parseValue, type ServerRecord } from '../store/entity-row';
import {
  createChunkMutation,
  deleteEntries,
  prependMutations,
  putEntries,
  requeueEntries,
} from '../store/outbox';
import { queuePhotoChecks } from '../store/photo-queues';
import { getRecord } from '../store/records';
import { saveServerRecords } from '../store/replica';
import type { OutboxRow } from '../store/schema';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { findBlockingEntry } from './dependencies';

const MISSING_TRACK_MESSAGE = 'Open the app on the phone that recorded this trip to restore it';

/** Runs on an epoch change, because the restored backup may predate these entries. */
export async function requeueAppliedEntries(transaction: Transaction) {
  const entries = await transaction.getRowsBy('outbox', 'status', ['applied']);
  await deleteEntries(transaction, entries.filter(isNeverResent));
  await requeueEntries(transaction, 'applied');
}

function isNeverResent(entry: OutboxRow): boolean {
  const { entity, operation } = mutations[entry.name];
  return operation === 'create' && getEntityDefinition(entity).isNeverResent === true;
}

/**
 * Runs once everything has been pulled in a new `epoch`. The restored server lacks the records
 * that were last pulled in another one: the user's own are queued again, and the rest removed.
 */
export async function resendMissingRecords(
  { userId, services, store }: AccountContext,
  transaction: Transaction,
  epoch: string,
) {
  // Each step prepends, so the outbox ends up with chunks first and then entities in order.
  for (const entity of [...ENTITY_NAMES].reverse()) {
    const rows = await store.getRows(entity, Q.where('epoch', Q.notEq(epoch)));
    const missing = rows.map(parseServerRecord);
    const creations = missing.flatMap((record) => getOwnCreation(entity, record, userId) ?? []);
    const entries = await prependMutations(transaction, services, creations);
    const tombstones = missing.map((record) => ({ ...record, value: null }));
    await saveServerRecords(transaction, entity, tombstones);
    if (entity === 'trip') await suspendTripsWithoutChunks(transaction, entries);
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

/** If this phone resent such a trip, the phone that has its chunks would not see it as missing. */
async function suspendTripsWithoutChunks(transaction: Transaction, creations: OutboxRow[]) {
  const suspendedEntries: OutboxRow[] = [];
  for (const entry of creations) {
    const trip = await getRecord(transaction, 'trip', entry.entity_id);
    if (trip && !(await getTripChunks(transaction, trip))) {
      suspendedEntries.push({ ...entry, status: 'rejected', error: MISSING_TRACK_MESSAGE });
    }
  }
  await putEntries(transaction, suspendedEntries);
}

/** Queues again the log entries that were suspended with a trip that another phone has restored. */
export async function requeueUnblockedLogEntries(transaction: Transaction) {
  const entries = await transaction.getRowsBy('outbox', 'status', ['rejected']);
  const tripCreations = entries.filter(({ name }) => name === 'trip.create');
  const queuedEntries = entries
    .filter((entry) => entry.name === 'logEntry.create' && !findBlockingEntry(entry, tripCreations))
    .map((entry): OutboxRow => ({ ...entry, status: 'queued', error: null }));
  await putEntries(transaction, queuedEntries);
}

/** Chunks precede their trip, so only those of the server's trips are certain to be there. */
async function getMissingRecordingIds(store: Store, epoch: string): Promise<string[]> {
  const tripRows = await store.getRows('trip', Q.where('epoch', epoch));
  const idsOnServer = tripRows.flatMap((row) => getRecordingIds(parseValue(row) as Trip));
  const chunkRows = await store.getRows('chunk', Q.where('recording_id', Q.notIn(idsOnServer)));
  return [...new Set(chunkRows.map((row) => row.recording_id))];
}
