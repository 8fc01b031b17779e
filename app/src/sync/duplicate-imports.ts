import type { PushOutcome } from '@boat-logging/core/sync/routes';
import type { Trip } from '@boat-logging/core/trips/trip';
import { getRecordingIds } from '../store/chunks';
import { deleteRecord } from '../store/edit-record';
import type { UuidSource } from '../store/outbox';
import { getRecord } from '../store/records';
import type { RowReader, Transaction } from '../store/transaction';
import { isDetachedTrip } from './detached-trips';

/** Deletes the imports that the server already had. One that the user has changed stays rejected. */
export async function deleteDuplicateImports(
  transaction: Transaction,
  uuids: UuidSource,
  outcomes: PushOutcome[],
) {
  const ids = outcomes.filter(({ error }) => error?.code === 'duplicate_trip').map(({ id }) => id);
  for (const { entity_id: entityId } of await transaction.getRowsBy('outbox', 'id', ids)) {
    const trip = await getRecord(transaction, 'trip', entityId);
    if (!trip || (await isChangedSinceImport(transaction, trip))) continue;
    await deleteRecord(transaction, uuids, { name: 'trip.delete', entityId });
  }
}

async function isChangedSinceImport(reader: RowReader, trip: Trip): Promise<boolean> {
  if (await isDetachedTrip(reader, trip.id)) return true;
  const entries = await reader.getRowsBy('outbox', 'entity_id', [trip.id]);
  const logRows = await reader.getRowsBy('logEntry', 'recording_id', getRecordingIds(trip));
  return logRows.length > 0 || entries.some(({ name }) => name !== 'trip.create');
}
