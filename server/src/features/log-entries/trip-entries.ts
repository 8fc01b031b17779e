import { partition } from 'es-toolkit/array';
import { getTripEntries, isEntryOfTrip } from '@boat-logging/core/log-entries/trip-entries';
import type { RecordingRange, Trip } from '@boat-logging/core/trips/trip';
import type { DatabaseTransaction } from '../../database/connect';
import { matchAnyId } from '../../database/match-any-id';
import { recordChange, recordDeletion } from '../sync/scopes';
import { loadRecordingTrips } from '../trips/queries';
import { deleteLogEntries } from './mutations';
import { isCoveredByTrip, selectLogEntries } from './queries';

/** The entries on `boatId` of the recordings in `ranges`, whether inside those ranges or not. */
function loadRecordingEntries(
  transaction: DatabaseTransaction,
  { boatId, ranges }: Pick<Trip, 'boatId' | 'ranges'>,
) {
  return selectLogEntries(transaction)
    .select('boatId')
    .where('boatId', '=', boatId)
    .where('recordingId', '=', matchAnyId(ranges.map((range) => range.recordingId)))
    .execute();
}

/** Makes co-owners pull the entries that enter or leave `trip` when it gets `newRanges`. */
export async function recordCoverageChanges(
  transaction: DatabaseTransaction,
  trip: Pick<Trip, 'boatId' | 'ranges'>,
  newRanges: RecordingRange[],
): Promise<void> {
  const { boatId } = trip;
  const ranges = [...trip.ranges, ...newRanges];
  for (const entry of await loadRecordingEntries(transaction, { boatId, ranges })) {
    if (isEntryOfTrip(trip, entry) === isEntryOfTrip({ ranges: newRanges }, entry)) continue;
    await recordChange(transaction, { scopeId: boatId, entity: 'logEntry', entityId: entry.id });
  }
}

/** Call after moving `trip` to `boatId`. Entries that were trimmed off move too. */
export async function moveTripEntries(
  transaction: DatabaseTransaction,
  trip: Trip,
  boatId: string,
): Promise<void> {
  const entries = await loadRecordingEntries(transaction, trip);
  const trips = await loadRecordingTrips(transaction, entries);
  const ids = entries.filter((entry) => !isCoveredByTrip(entry, trips)).map(({ id }) => id);
  await transaction
    .updateTable('logEntries')
    .set({ boatId })
    .where('id', '=', matchAnyId(ids))
    .execute();
  for (const entityId of ids) {
    await recordDeletion(transaction, { scopeId: trip.boatId, entity: 'logEntry', entityId });
    await recordChange(transaction, { scopeId: boatId, entity: 'logEntry', entityId });
  }
}

/** Call after recording the deletion of `trip`. Entries that another trip covers are kept. */
export async function deleteTripEntries(
  transaction: DatabaseTransaction,
  trip: Trip,
): Promise<void> {
  const entries = getTripEntries(trip, await loadRecordingEntries(transaction, trip));
  const trips = await loadRecordingTrips(transaction, entries);
  const [keptEntries, unusedEntries] = partition(entries, (entry) => isCoveredByTrip(entry, trips));
  const unusedIds = unusedEntries.map(({ id }) => id);
  await deleteLogEntries(transaction, 'id', unusedIds);
  // A phone frees these if it pulls the tombstone a page before the trip that covers them.
  for (const { id, boatId } of keptEntries) {
    await recordChange(transaction, { scopeId: boatId, entity: 'logEntry', entityId: id });
  }
}
