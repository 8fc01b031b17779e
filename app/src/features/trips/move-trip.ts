import type { LogEntry } from '@boat-logging/core/log-entries/log-entry';
import type { Mutation } from '@boat-logging/core/sync/mutations';
import type { Trip } from '@boat-logging/core/trips/trip';
import { UserFacingError } from '../../api/errors';
import type { Account } from '../../runtime/account';
import { getRecordingIds, getTripChunks } from '../../store/chunks';
import { parseFields, parseValue } from '../../store/entity-row';
import { getEntryPhotoIds } from '../../store/log-entries';
import { queueMutations } from '../../store/outbox';
import { queuePhotoChecks } from '../../store/photo-queues';
import { getRecord } from '../../store/records';
import type { OutboxRow } from '../../store/schema';

/** Queues a trip that the server rejected for `boatId`, with its edits and its log entries. */
export function moveRejectedTrip(
  { store, services }: Account,
  tripId: string,
  boatId: string,
): Promise<void> {
  return store.runTransaction(async (transaction) => {
    const [tripRow] = await transaction.getRowsBy('trip', 'id', [tripId]);
    if (tripRow?.sync_state !== 'rejected') throw new UserFacingError("This trip can't be moved");
    const trip = parseValue(tripRow) as Trip;
    if (!(await getTripChunks(transaction, trip))) {
      throw new UserFacingError('Move it on the phone that recorded it');
    }
    if (!(await getRecord(transaction, 'boat', boatId))) {
      throw new UserFacingError('This boat has been deleted');
    }

    const logRows = await transaction.getRowsBy('logEntry', 'recording_id', getRecordingIds(trip));
    const recordIds = [tripId, ...logRows.map((row) => row.id)];
    const entries = await transaction.getRowsBy('outbox', 'entity_id', recordIds);
    const mutations = entries
      .sort((first, second) => first.sequence - second.sequence)
      .map((entry) => createMovedMutation(entry, boatId));
    // The entries need new ids, because the server repeats its outcome for an id that it has seen.
    transaction.deleteRows('outbox', entries);
    await queueMutations(transaction, services, mutations);

    // The server purges an upload that no record refers to in time.
    const photoIds = logRows.flatMap((row) => getEntryPhotoIds(parseValue(row) as LogEntry));
    await queuePhotoChecks(transaction, photoIds);
  });
}

function createMovedMutation(entry: OutboxRow, boatId: string): Mutation {
  const { name, entity_id: entityId } = entry;
  const fields = name === 'trip.create' ? { ...parseFields(entry), boatId } : parseFields(entry);
  return { name, scopeId: boatId, entityId, fields } as Mutation;
}
