import { difference } from 'es-toolkit/array';
import type { Transaction } from './transaction';

export function queuePhotoUpload(transaction: Transaction, photoId: string) {
  transaction.putRows('photo_upload', [{ id: photoId, status: 'queued', error: null }]);
}

/** Of the photos that have been uploaded, those that the server no longer has are sent again. */
export async function queuePhotoChecks(transaction: Transaction, photoIds: string[]) {
  const unsentRows = await transaction.getRowsBy('photo_upload', 'id', photoIds);
  const unsentIds = unsentRows.map((row) => row.id);
  for (const id of difference(photoIds, unsentIds)) {
    transaction.putRows('photo_upload', [{ id, status: 'unverified', error: null }]);
  }
}

/** Files cannot join a transaction, so they are deleted after it has committed. */
export function queuePhotoDeletions(transaction: Transaction, photoIds: string[]) {
  const rows = photoIds.map((id) => ({ id }));
  transaction.deleteRows('photo_upload', rows);
  transaction.putRows('photo_deletion', rows);
}
