import type { LogEntry } from '@boat-logging/core/log-entries/log-entry';
import type { Mutation } from '@boat-logging/core/sync/mutations';
import type { Trip } from '@boat-logging/core/trips/trip';
import { UserFacingError } from '../../api/errors';
import { getRecordingIds, getTripChunks } from '../../store/chunks';
import { parseFields, parseValue } from '../../store/entity-row';
import { getEntryPhotoIds } from '../../store/log-entries';
import { queueMutations, type UuidSource } from '../../store/outbox';
import { queuePhotoChecks } from '../../store/photo-queues';
import type { OutboxRow } from '../../store/schema';
import type { Transaction } from '../../store/transaction';
import { isDetachedTrip, moveDetachedTrip } from '../../sync/detached-trips';

/** Queues a rejected trip for `boatId`, with its edits and its log entries. Returns its id there. */
export async function requeueRejectedTrip(
  transaction: Transaction,
  uuids: UuidSource,
  trip: Trip,
  boatId: string,
): Promise<string> {
  const chunks = await getTripChunks(transaction, trip);
  if (await isDetachedTrip(transaction, trip.id)) {
    if (!chunks) throw new UserFacingError('This phone lacks its track');
    return moveDetachedTrip(transaction, uuids, { trip, chunks }, boatId);
  }
  if (!chunks) throw new UserFacingError('Move it on the phone that recorded it');

  const logRows = await transaction.getRowsBy('logEntry', 'recording_id', getRecordingIds(trip));
  const recordIds = [trip.id, ...logRows.map((row) => row.id)];
  const entries = await transaction.getRowsBy('outbox', 'entity_id', recordIds);
  const mutations = entries
    .filter((entry) => entry.name !== 'trip.move')
    .sort((first, second) => first.sequence - second.sequence)
    .map((entry) => createMovedMutation(entry, boatId));
  // The entries need new ids, because the server repeats its outcome for an id that it has seen.
  transaction.deleteRows('outbox', entries);
  await queueMutations(transaction, uuids, mutations);

  // The server purges an upload that no record refers to in time.
  const photoIds = logRows.flatMap((row) => getEntryPhotoIds(parseValue(row) as LogEntry));
  await queuePhotoChecks(transaction, photoIds);
  return trip.id;
}

function createMovedMutation(entry: OutboxRow, boatId: string): Mutation {
  const { name, entity_id: entityId } = entry;
  const fields = name === 'trip.create' ? { ...parseFields(entry), boatId } : parseFields(entry);
  return { name, scopeId: boatId, entityId, fields } as Mutation;
}
