import { importGpx } from '@boat-logging/core/gpx/import-gpx';
import { loadGazetteer } from '@boat-logging/core/places/gazetteer';
import type { Trip } from '@boat-logging/core/trips/trip';
import { getTripEndpoints, getTripTitle } from '@boat-logging/core/trips/trip-labels';
import { round } from 'es-toolkit/math';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { resolveInputFile, runFileCommand } from './file-command';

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

async function importTrips(args: string[]) {
  const [fileName] = args;
  if (!fileName || args.length > 1)
    throw new Error('Expected one FILE. Usage: npm run -s gpx -- FILE');
  const { path, sizeBytes } = await resolveInputFile(fileName);

  const gazetteer = await loadGazetteer();
  const { trips, warning } = await importGpx(
    { sizeBytes, readBytes: () => readFile(path) },
    {
      userId: randomUUID(),
      boatId: randomUUID(),
      generateUuid: randomUUID,
      getPlaceName: gazetteer.getPlaceName,
    },
  );
  if (warning) console.error(`gpx: ${warning}`);
  return trips.map(({ trip }) => formatTrip(trip));
}

await runFileCommand('gpx', importTrips);
