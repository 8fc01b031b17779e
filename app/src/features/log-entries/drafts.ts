import { fitEntriesToTrip, type DraftEntry } from '@boat-logging/core/log-entries/entry-times';
import type { Mutation } from '@boat-logging/core/sync/mutations';
import type { Trip } from '@boat-logging/core/trips/trip';
import { getEntryPhotoIds } from '../../store/log-entries';
import { queueMutations, type UuidSource } from '../../store/outbox';
import { queuePhotoChecks, queuePhotoDeletions } from '../../store/photo-queues';
import { getRecord } from '../../store/records';
import type { DraftEntryRow } from '../../store/schema';
import type { Transaction } from '../../store/transaction';
import { activeRecording } from '../track/active-recording';

export function parseDraft(row: DraftEntryRow): DraftEntry {
  return JSON.parse(row.value) as DraftEntry;
}

/**
 * Adds entries to a running or a finished trip, or returns false if there is no such trip.
 * Those of a running trip stay on the phone as drafts, because their times depend on its end.
 */
export async function saveLogEntries(
  transaction: Transaction,
  uuids: UuidSource,
  tripId: string,
  drafts: DraftEntry[],
): Promise<boolean> {
  if ((await activeRecording.getValue(transaction))?.tripId === tripId) {
    transaction.putRows(
      'draft_entry',
      drafts.map((draft) => ({ id: draft.id, trip_id: tripId, value: JSON.stringify(draft) })),
    );
    return true;
  }
  const trip = await getRecord(transaction, 'trip', tripId);
  if (trip) await queueMutations(transaction, uuids, createMutations(trip, drafts));
  return trip !== null;
}

/** Call after queueing the creation of `trip`. */
export async function queueDrafts(transaction: Transaction, uuids: UuidSource, trip: Trip) {
  const rows = await transaction.getRowsBy('draft_entry', 'trip_id', [trip.id]);
  transaction.deleteRows('draft_entry', rows);
  const drafts = rows.map(parseDraft);
  await queueMutations(transaction, uuids, createMutations(trip, drafts));
  // The server purges an upload that no record refers to in time, as on a long passage.
  await queuePhotoChecks(transaction, drafts.flatMap(getEntryPhotoIds));
}

export async function moveDrafts(transaction: Transaction, fromTripId: string, toTripId: string) {
  const rows = await transaction.getRowsBy('draft_entry', 'trip_id', [fromTripId]);
  transaction.putRows(
    'draft_entry',
    rows.map((row) => ({ ...row, trip_id: toTripId })),
  );
}

export async function deleteDraft(transaction: Transaction, id: string) {
  const rows = await transaction.getRowsBy('draft_entry', 'id', [id]);
  transaction.deleteRows('draft_entry', rows);
  queuePhotoDeletions(transaction, rows.map(parseDraft).flatMap(getEntryPhotoIds));
}

function createMutations(trip: Trip, drafts: DraftEntry[]): Mutation[] {
  return fitEntriesToTrip(trip, drafts).map(({ id, ...fields }) => ({
    name: 'logEntry.create',
    scopeId: trip.boatId,
    entityId: id,
    fields,
  }));
}
