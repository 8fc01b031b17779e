import { orderBy } from 'es-toolkit/array';
import { getDistanceNm } from '../geo/coordinates';
import { decodeOutline } from '../track/outline';
import type { Trip } from '../trips/trip';
import type { ImportedTrip } from './imported-trip';

/** How much the start and the length of two copies of one track can differ. */
const COPY_TOLERANCE_NM = 0.05;

/** Omits what `knownTrips` already hold. Of two imports of one outing, the longer is kept. */
export function selectNewTrips(
  imports: readonly ImportedTrip[],
  knownTrips: readonly Trip[],
): ImportedTrip[] {
  const trips = [...knownTrips];
  const newImports = new Set<ImportedTrip>();
  for (const imported of orderBy(imports, [({ trip }) => getDurationMs(trip)], ['desc'])) {
    if (trips.some((known) => isDuplicateTrip(imported.trip, known))) continue;
    trips.push(imported.trip);
    newImports.add(imported);
  }
  return imports.filter((imported) => newImports.has(imported));
}

/** Compares content, not ids, so it also holds for a file that another program has rewritten. */
export function isDuplicateTrip(trip: Trip, known: Trip): boolean {
  if (trip.hasTimes === false || known.hasTimes === false) {
    return trip.hasTimes === known.hasTimes && trip.outline === known.outline;
  }
  if (!isSamePeriod(trip, known)) return false;

  const startDistanceNm = getStartDistanceNm(trip, known);
  // One person makes one trip at a time in one area, wherever a trim has moved its start.
  if (trip.userId === known.userId) {
    return startDistanceNm <= Math.max(trip.distanceNm, known.distanceNm) + COPY_TOLERANCE_NM;
  }
  const lengthDifferenceNm = Math.abs(trip.distanceNm - known.distanceNm);
  return Math.max(startDistanceNm, lengthDifferenceNm) <= COPY_TOLERANCE_NM;
}

function isSamePeriod(trip: Trip, known: Trip): boolean {
  const overlapMs =
    Math.min(trip.endedAt, known.endedAt) - Math.max(trip.startedAt, known.startedAt);
  // A recording that a dead battery ended early must not block the plotter's track of the whole day.
  if (known.origin === undefined) return overlapMs > getDurationMs(trip) / 2;
  return overlapMs > Math.min(getDurationMs(trip), getDurationMs(known)) / 2;
}

function getDurationMs({ startedAt, endedAt }: Trip): number {
  return endedAt - startedAt;
}

function getStartDistanceNm(first: Trip, second: Trip): number {
  const [from, to] = [first, second].map(
    ({ outline }) => decodeOutline(outline)[0]?.coordinates[0],
  );
  return from && to ? getDistanceNm(from, to) : Infinity;
}
