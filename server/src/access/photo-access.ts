import { getTripEntries } from '@boat-logging/core/log-entries/trip-entries';
import type { Database } from '../database/connect';
import { selectMemberBoatIds } from '../features/boats/queries';
import { selectLogEntries } from '../features/log-entries/queries';
import type { PhotoRow } from '../features/photos/tables';
import { selectRecordingTrips } from '../features/trips/queries';
import type { ServerServices } from '../services';
import { isOnVisiblePost } from './feed-access';

async function isOnVisibleTrip(
  database: Database,
  userId: string,
  photoId: string,
): Promise<boolean> {
  const entries = await selectLogEntries(database).where('photoId', '=', photoId).execute();
  const trips = await selectRecordingTrips(database, entries)
    .where('boatId', 'in', selectMemberBoatIds(database, userId))
    .execute();
  return trips.some((trip) => getTripEntries(trip, entries).length > 0);
}

export async function canViewPhoto(
  { database, settings }: ServerServices,
  userId: string,
  photo: PhotoRow,
): Promise<boolean> {
  return (
    photo.userId === userId ||
    (settings.flags.feedEnabled && (await isOnVisiblePost(database, userId, photo.id))) ||
    isOnVisibleTrip(database, userId, photo.id)
  );
}
