import { selectNewTrips } from '@boat-logging/core/gpx/duplicates';
import { assignDate, type ImportedTrip } from '@boat-logging/core/gpx/imported-trip';
import { getLocalDate } from '@boat-logging/core/time/time-zone';
import { UserFacingError } from '../../api/errors';
import type { Account } from '../../runtime/account';
import { putChunks } from '../../store/chunks';
import { createChunkMutation, queueMutations } from '../../store/outbox';
import { getRecord } from '../../store/records';
import { getKnownTrips } from './queries';
import type { ImportProgress } from './read-files';

interface SaveOptions {
  boatId: string;
  /** For trips without times, in the form "2026-10-25". The default is today. */
  datesByTripId: Record<string, string>;
  onProgress: (progress: ImportProgress) => void;
}

/** Saves each new trip atomically, so a failed call can be repeated. Returns how many it saved. */
export async function saveImportedTrips(
  account: Account,
  imports: readonly ImportedTrip[],
  { boatId, datesByTripId, onProgress }: SaveOptions,
): Promise<number> {
  const knownTrips = await getKnownTrips(account, imports);
  const newImports = selectNewTrips(imports, knownTrips);
  const { clock } = account.services;
  const today = getLocalDate(clock.now(), clock.getTimeZone());

  for (const [index, imported] of newImports.entries()) {
    onProgress({ label: 'Adding to your logbook', fraction: index / newImports.length });
    const { id, hasTimes = true } = imported.trip;
    const dated = hasTimes
      ? imported
      : assignDate(imported, datesByTripId[id] ?? today, knownTrips);
    await saveTrip(account, dated, boatId);
    knownTrips.push(dated.trip);
  }
  return newImports.length;
}

function saveTrip(
  { store, services, userId }: Account,
  { trip, chunks }: ImportedTrip,
  boatId: string,
): Promise<void> {
  return store.runTransaction(async (transaction) => {
    if (!(await getRecord(transaction, 'boat', boatId))) {
      throw new UserFacingError('This boat has been deleted');
    }
    const { id, ...fields } = { ...trip, boatId };
    putChunks(transaction, chunks);
    await queueMutations(transaction, services, [
      ...chunks.map((chunk) => createChunkMutation(userId, chunk)),
      { name: 'trip.create', scopeId: boatId, entityId: id, fields },
    ]);
  });
}
