import { AUTO_STOP_MINUTES } from '@boat-logging/core/accounts/user';
import { BOAT_TYPES, type BoatType } from '@boat-logging/core/boats/boat';
import { loadGazetteer } from '@boat-logging/core/places/gazetteer';
import { buildTrip } from '@boat-logging/core/trips/build-trip';
import type { Trip } from '@boat-logging/core/trips/trip';
import { getTripEndpoints, getTripTitle } from '@boat-logging/core/trips/trip-labels';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { parseFixLog } from '../simulation/fix-log';
import { replayFixes } from '../simulation/replay';
import { resolveInputFile, runFileCommand } from './file-command';

const USAGE = 'npm run -s replay -- FILE [--type sail] [--auto-stop 15|off]';
/** About three weeks at one fix a second. */
const MAX_FILE_MB = 100;

function parseOptions(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      type: { type: 'string', default: 'sail' },
      'auto-stop': { type: 'string', default: String(AUTO_STOP_MINUTES.default) },
    },
  });
  const [fileName] = positionals;
  if (!fileName || positionals.length > 1) throw new Error(`Expected one FILE. Usage: ${USAGE}`);

  return {
    fileName,
    boatType: parseBoatType(values.type),
    autoStopMinutes: parseAutoStop(values['auto-stop']),
  };
}

function parseBoatType(text: string): BoatType {
  const normalised = text.toLowerCase().replace(/[\s_-]/g, '');
  const boatType = BOAT_TYPES.find((type) => type === normalised);
  if (!boatType) throw new Error(`--type must be one of ${BOAT_TYPES.join(', ')}, got "${text}"`);
  return boatType;
}

function parseAutoStop(text: string): number | null {
  if (text.toLowerCase() === 'off') return null;
  const { min, max } = AUTO_STOP_MINUTES;
  const minutes = Number(text);
  if (Number.isInteger(minutes) && minutes >= min && minutes <= max) return minutes;
  throw new Error(`--auto-stop must be "off" or an integer from ${min} to ${max}, got "${text}"`);
}

async function readLogFile(fileName: string): Promise<string> {
  const { path, sizeBytes } = await resolveInputFile(fileName);
  if (sizeBytes > MAX_FILE_MB * 1e6) throw new Error(`${path} is larger than ${MAX_FILE_MB} MB`);
  return readFile(path, 'utf8');
}

function formatTrip(trip: Trip) {
  const endpoints = getTripEndpoints(trip);
  return {
    id: trip.id,
    boatId: trip.boatId,
    userId: trip.userId,
    state: 'finished',
    startedAt: new Date(trip.startedAt).toISOString(),
    endedAt: new Date(trip.endedAt).toISOString(),
    startPlace: endpoints.start,
    endPlace: endpoints.end,
    distanceNm: Number(trip.distanceNm.toFixed(3)),
    maxSogKn: Number(trip.maxSogKn.toFixed(2)),
    avgSogKn: Number(trip.avgSogKn.toFixed(2)),
    movingMs: trip.movingMs,
    title: getTripTitle(trip),
    notes: trip.notes,
    endReason: trip.endReason,
    synced: false,
  };
}

async function replayLog(args: string[]) {
  const { fileName, boatType, autoStopMinutes } = parseOptions(args);
  const fixes = parseFixLog(await readLogFile(fileName));
  const { points, finish } = replayFixes(fixes, { autoStopMinutes });

  const gazetteer = await loadGazetteer();
  const trip = buildTrip({
    id: randomUUID(),
    boatId: randomUUID(),
    userId: randomUUID(),
    recordingId: randomUUID(),
    timezone: 'UTC',
    finish,
    points,
    getPlaceName: gazetteer.getPlaceName,
  });
  if (!trip) throw new Error(`No trip: the filter rejected all ${fixes.length} fixes`);

  return { ...formatTrip(trip), boatType, fixCount: fixes.length, pointCount: points.length };
}

await runFileCommand('replay', replayLog);
