import { makeZip } from 'client-zip';
import { formatGpx } from '@boat-logging/core/gpx/format-gpx';
import type { Database } from '../../database/connect';
import type { ServerServices } from '../../services';
import { getUserRow, toUser } from '../accounts/users';
import { selectMemberBoatIds } from '../boats/queries';
import { getFileKey } from '../photos/photo-files';
import { selectTrips, toTrip } from '../trips/queries';
import { loadTripPoints } from '../trips/trip-points';
import { getPhotoPath, getTrackPath, type ArchiveFile } from './archive-format';
import { formatMessagesCsv, formatPostsCsv } from './community-csv';
import { formatCostsCsv } from './costs-csv';
import { generateLogFiles } from './log-csv';

async function formatAccountJson(database: Database, userId: string): Promise<string> {
  const boats = await database
    .selectFrom('boats')
    .select(['name', 'type', 'lengthM', 'homePort'])
    .where('id', 'in', selectMemberBoatIds(database, userId))
    .execute();
  return JSON.stringify({ ...toUser(await getUserRow(database, userId)), boats }, null, 2);
}

/** An unreadable photo is listed instead, so that it does not withhold the rest of the archive. */
async function* generatePhotoFiles(
  { database, fileStorage, logger }: ServerServices,
  userId: string,
): AsyncGenerator<ArchiveFile> {
  const photos = await database
    .selectFrom('photos')
    .select('id')
    .where((eb) => eb.and({ userId, status: 'stored' }))
    .where('referenceCount', '>', 0)
    .execute();
  const missingPaths: string[] = [];
  for (const { id } of photos) {
    const input = await fileStorage.readFile(getFileKey(id, 'full')).catch((err: unknown) => {
      logger.error({ err, photoId: id }, 'Reading a photo for an export failed');
      return null;
    });
    if (input) yield { name: getPhotoPath(id), input };
    else missingPaths.push(getPhotoPath(id));
  }
  if (missingPaths.length > 0) yield { name: 'missing-photos.txt', input: missingPaths.join('\n') };
}

/** Lazy: a file is read only when the client has taken the previous one. */
async function* generateArchiveFiles(
  services: ServerServices,
  userId: string,
  accountJson: string,
): AsyncGenerator<ArchiveFile> {
  yield { name: 'account.json', input: accountJson };

  const { database } = services;
  const rows = await selectTrips(database)
    .where('userId', '=', userId)
    .orderBy('startedAt')
    .execute();
  const trips = rows.map(toTrip);
  yield* generateLogFiles(database, userId, trips);
  yield { name: 'costs.csv', input: await formatCostsCsv(database, userId) };
  yield { name: 'posts.csv', input: await formatPostsCsv(database, userId) };
  yield { name: 'messages.csv', input: await formatMessagesCsv(database, userId) };
  for (const trip of trips) {
    yield {
      name: getTrackPath(trip),
      input: formatGpx(trip, await loadTripPoints(database, trip)),
    };
  }
  yield* generatePhotoFiles(services, userId);
}

export async function createArchive(services: ServerServices, userId: string) {
  // Read ahead, because a stream that fails before its first byte gets no valid error response.
  const accountJson = await formatAccountJson(services.database, userId);
  return makeZip(generateArchiveFiles(services, userId, accountJson));
}
