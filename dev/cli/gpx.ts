import { importGpx } from '@boat-logging/core/gpx/import-gpx';
import { loadGazetteer } from '@boat-logging/core/places/gazetteer';
import type { Trip } from '@boat-logging/core/trips/trip';
import { getTripEndpoints, getTripTitle } from '@boat-logging/core/trips/trip-labels';
import { round } from 'es-toolkit/math';
import { randomUUID } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';

function formatTrip(trip: Trip) {
  const { hasTimes = true } = trip;
  const endpoints = getTripEndpoints(trip);
  return {
    title: getTripTitle(trip),
    hasTimes,
    startedAt: hasTimes ? new Date(trip.startedAt).toISOString() : null,
    endedAt: hasTimes ? new Date(trip.endedAt).toISOString() : null,
    timezone: trip.timezone,
    startPlace: endpoints.start,
    endPlace: endpoints.end,
    distanceNm: round(trip.distanceNm, 3),
    maxSogKn: hasTimes ? round(trip.maxSogKn, 2) : null,
    avgSogKn: hasTimes ? round(trip.avgSogKn, 2) : null,
    movingMs: hasTimes ? trip.movingMs : null,
  };
}

async function printTrips(args: string[]): Promise<void> {
  const [fileName] = args;
  if (!fileName || args.length > 1)
    throw new Error('Expected one FILE. Usage: npm run -s gpx -- FILE');
  // npm runs scripts in the project root, and sets INIT_CWD to the caller's directory.
  const path = resolve(process.env.INIT_CWD ?? '.', fileName);
  const stats = await stat(path);
  if (stats.isDirectory()) throw new Error(`${path} is a directory`);

  const gazetteer = await loadGazetteer();
  const { trips, warning } = await importGpx(
    { sizeBytes: stats.size, readBytes: () => readFile(path) },
    {
      userId: randomUUID(),
      boatId: randomUUID(),
      generateUuid: randomUUID,
      getPlaceName: gazetteer.getPlaceName,
    },
  );
  if (warning) console.error(`gpx: ${warning}`);
  const output = trips.map(({ trip }) => formatTrip(trip));
  console.log(JSON.stringify(output, null, 2));
}

try {
  await printTrips(process.argv.slice(2));
} catch (error) {
  console.error(`gpx: ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}
