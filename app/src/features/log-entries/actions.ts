import { NOTE_MAX_LENGTH, type LogEntry } from '@boat-logging/core/log-entries/log-entry';
import { isEntryOfTrip } from '@boat-logging/core/log-entries/trip-entries';
import { UserFacingError } from '../../api/errors';
import type { Account } from '../../runtime/account';
import { deleteRecord } from '../../store/edit-record';
import { getRecord, getRecordingTrips } from '../../store/records';
import type { RowReader } from '../../store/transaction';
import { lastStartedTripId } from '../track/active-recording';
import { deleteDraft, saveLogEntries } from './drafts';

/** Adds a note, begun at `t`, to the running trip or to the one that finished meanwhile. */
export async function addNote(account: Account, text: string, t: number): Promise<void> {
  const { userId, store, services } = account;
  const content = { kind: 'note', text: text.trim() } as const;
  if (content.text === '') throw new UserFacingError("A note can't be blank");
  if (content.text.length > NOTE_MAX_LENGTH) {
    throw new UserFacingError(`A note can have up to ${NOTE_MAX_LENGTH} characters`);
  }
  const draft = { id: services.generateUuid(), userId, t, content };

  await store.runTransaction(async (transaction) => {
    const tripId = await lastStartedTripId.getValue(transaction);
    if (tripId === null || !(await saveLogEntries(transaction, services, tripId, [draft]))) {
      throw new UserFacingError('There is no trip to add this note to');
    }
  });
}

export function deleteLogEntry({ store, services }: Account, id: string): Promise<void> {
  return store.runTransaction(async (transaction) => {
    await deleteDraft(transaction, id);
    const entry = await getRecord(transaction, 'logEntry', id);
    // The entry's row stays in the former boat's scope until a move of its trip has synced.
    const trip = entry && (await findEntryTrip(transaction, entry));
    await deleteRecord(transaction, services, {
      name: 'logEntry.delete',
      entityId: id,
      scopeId: trip?.boatId,
    });
  });
}

async function findEntryTrip(reader: RowReader, entry: LogEntry) {
  const trips = await getRecordingTrips(reader, [entry.recordingId]);
  return trips.find((trip) => isEntryOfTrip(trip, entry));
}
