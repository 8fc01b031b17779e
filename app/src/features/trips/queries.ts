import type { TrackPoint } from '@boat-logging/core/track/types';
import { decodeRanges } from '@boat-logging/core/trips/decode-ranges';
import { tripRoutes } from '@boat-logging/core/trips/routes';
import type { Chunk, Trip } from '@boat-logging/core/trips/trip';
import { Q } from '@nozbe/watermelondb';
import type { Observable } from 'rxjs';
import { DOWNLOAD_TIMEOUT_MS } from '../../api/send-request';
import type { Account } from '../../runtime/account';
import { getBoatTotals, type BoatTotals } from '../../store/boat-totals';
import { getTripChunks, putChunks } from '../../store/chunks';
import { getClippedChunks, replaceClippedChunks } from '../../store/clipped-chunks';
import { getRecord, observeRecord, observeRecords, type Synced } from '../../store/records';

/** Newest first. */
export function observeTrips(
  { store }: Account,
  { limit, boatId }: { limit: number; boatId?: string },
): Observable<Synced<Trip>[]> {
  const filters = boatId === undefined ? [] : [Q.where('scope_id', boatId)];
  return observeRecords(store, 'trip', ...filters, Q.sortBy('started_at', Q.desc), Q.take(limit));
}

export function observeTrip({ store }: Account, id: string): Observable<Synced<Trip> | null> {
  return observeRecord(store, 'trip', id);
}

export function observeBoatTotals({ store }: Account, boatId: string): Observable<BoatTotals> {
  return store.observeTables(['trip'], () => getBoatTotals(store, boatId));
}

/** Needs a connection the first time for a trip that another phone recorded. */
export async function getTripPoints(account: Account, trip: Trip): Promise<TrackPoint[]> {
  const getStoredChunks = trip.userId === account.userId ? getTripChunks : getClippedChunks;
  const chunks =
    (await getStoredChunks(account.store, trip)) ?? (await downloadChunks(account, trip));
  return decodeRanges(trip.ranges, chunks);
}

async function downloadChunks({ api, store, userId }: Account, { id }: Trip): Promise<Chunk[]> {
  const options = { timeoutMs: DOWNLOAD_TIMEOUT_MS };
  const { chunks, ranges } = await api.sendRequest(
    tripRoutes.getTrack,
    { params: { id } },
    options,
  );
  await store.runTransaction(async (transaction) => {
    const trip = await getRecord(transaction, 'trip', id);
    // Nothing would free the chunks of a trip that was deleted during the download.
    if (!trip) return;
    if (trip.userId === userId) putChunks(transaction, chunks);
    else await replaceClippedChunks(transaction, { id, ranges }, chunks);
  });
  return chunks;
}
