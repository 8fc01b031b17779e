import type { TripDetails } from '@boat-logging/core/trips/trip';
import type { Account } from '../../runtime/account';
import { deleteRecord, updateRecord } from '../../store/edit-record';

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
  return store.runTransaction((transaction) =>
    deleteRecord(transaction, services, { name: 'trip.delete', entityId: id }),
  );
}
