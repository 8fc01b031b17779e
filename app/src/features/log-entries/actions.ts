import { NOTE_MAX_LENGTH } from '@boat-logging/core/log-entries/log-entry';
import { UserFacingError } from '../../api/errors';
import type { Account } from '../../runtime/account';
import { deleteRecord } from '../../store/edit-record';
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
    await deleteRecord(transaction, services, { name: 'logEntry.delete', entityId: id });
  });
}
