import type { TripDetails } from '@boat-logging/core/trips/trip';
import type { Account } from '../../runtime/account';
import { updateRecord } from '../../store/edit-record';
import { hasPrecondition } from '../../store/entity-row';
import { queueMutations } from '../../store/outbox';
import { getRecord } from '../../store/records';

export function updateTrip(
  { store, services }: Account,
  id: string,
  fields: Partial<TripDetails>,
): Promise<void> {
  return store.runTransaction((transaction) =>
    updateRecord(transaction, services, { name: 'trip.update', entityId: id, fields }),
  );
}

export function deleteTrip({ store, services }: Account, id: string): Promise<void> {
  return store.runTransaction(async (transaction) => {
    const trip = await getRecord(transaction, 'trip', id);
    if (!trip) return;
    // If an unsent split is rejected, deleting its first part must not delete the whole trip.
    const entries = await transaction.getRowsBy('outbox', 'entity_id', [id]);
    const fields = entries.some(hasPrecondition)
      ? { expectedTrips: [{ id, ranges: trip.ranges }] }
      : {};
    await queueMutations(transaction, services, [
      { name: 'trip.delete', scopeId: trip.boatId, entityId: id, fields },
    ]);
  });
}
