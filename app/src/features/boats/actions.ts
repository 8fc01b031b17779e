import type { BoatDetails } from '@boat-logging/core/boats/boat';
import { UserFacingError } from '../../api/errors';
import type { Account } from '../../runtime/account';
import { deleteRecord, updateRecord } from '../../store/edit-record';
import { queueMutations } from '../../store/outbox';
import { activeRecording } from '../track/active-recording';
import { selectedBoatId } from './selected-boat';

/** Selects the new boat and returns its id. */
export async function createBoat(
  { store, services, userId }: Account,
  details: BoatDetails,
): Promise<string> {
  const id = services.generateUuid();
  const fields = { ...details, ownerId: userId, createdAt: Math.floor(services.clock.now()) };
  await store.runTransaction(async (transaction) => {
    await queueMutations(transaction, services, [
      { name: 'boat.create', scopeId: id, entityId: id, fields },
    ]);
    selectedBoatId.setValue(transaction, id);
  });
  return id;
}

export function updateBoat(
  { store, services }: Account,
  id: string,
  fields: Partial<BoatDetails>,
): Promise<void> {
  return store.runTransaction((transaction) =>
    updateRecord(transaction, services, { name: 'boat.update', entityId: id, fields }),
  );
}

/** Also deletes the boat's trips. Refuses the boat of the running trip. */
export function deleteBoat({ store, services }: Account, id: string): Promise<void> {
  return store.runTransaction(async (transaction) => {
    const recording = await activeRecording.getValue(transaction);
    if (recording?.boatId === id) {
      throw new UserFacingError('Stop your trip before deleting this boat');
    }
    await deleteRecord(transaction, services, { name: 'boat.delete', entityId: id });
  });
}

export function selectBoat({ store }: Account, id: string): Promise<void> {
  return store.runTransaction((transaction) => selectedBoatId.setValue(transaction, id));
}
