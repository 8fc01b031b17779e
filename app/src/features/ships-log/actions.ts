import type { UnitSystem } from '@boat-logging/core/accounts/user';
import { renderShipsLog, type TripLog } from '@boat-logging/core/ships-log/log-page';
import { buildLogRows } from '@boat-logging/core/ships-log/log-rows';
import type { TrackPoint } from '@boat-logging/core/track/types';
import type { Trip } from '@boat-logging/core/trips/trip';
import { getTripTitle } from '@boat-logging/core/trips/trip-labels';
import { delay } from 'es-toolkit/promise';
import { firstValueFrom } from 'rxjs';
import { NetworkError, UserFacingError } from '../../api/errors';
import type { Account } from '../../runtime/account';
import { getTripChunks } from '../../store/chunks';
import { getRecord } from '../../store/records';
import { observeTripEntries } from '../log-entries/queries';
import { getTripPoints } from '../trips/queries';

export interface PrintProgress {
  /** Counts from 1. */
  tripNumber: number;
  tripCount: number;
  isDownloading: boolean;
}

interface PrintRequest {
  title: string;
  /** In the order of printing. */
  trips: readonly Trip[];
  units: UnitSystem;
  onProgress: (progress: PrintProgress) => void;
}

/** Downloads the tracks that are not on this phone, and prints nothing if one is unavailable. */
export async function printShipsLog(
  account: Account,
  { title, trips, units, onProgress }: PrintRequest,
): Promise<void> {
  const tripLogs: TripLog[] = [];
  for (const [index, trip] of trips.entries()) {
    const isDownloading = (await getTripChunks(account.store, trip)) === null;
    onProgress({ tripNumber: index + 1, tripCount: trips.length, isDownloading });
    // Yields to the event loop, so that the progress is rendered.
    await delay(0);
    tripLogs.push(await loadTripLog(account, trip));
  }
  await account.services.printHtml(renderShipsLog(title, tripLogs, units));
}

async function loadTripLog(account: Account, trip: Trip): Promise<TripLog> {
  const points = await loadPoints(account, trip);
  const entries = await firstValueFrom(observeTripEntries(account, trip.id));
  const boat = await getRecord(account.store, 'boat', trip.boatId);
  return { trip, boatName: boat?.name ?? '', rows: buildLogRows({ trip, points, entries }) };
}

async function loadPoints(account: Account, trip: Trip): Promise<TrackPoint[]> {
  try {
    return await getTripPoints(account, trip);
  } catch (error) {
    if (!(error instanceof NetworkError)) throw error;
    throw new UserFacingError(
      `The track of “${getTripTitle(trip)}” is not on this phone yet. Connect to the internet and print again to download it.`,
      { cause: error },
    );
  }
}
