import { sortBy } from 'es-toolkit/array';
import type { Trip } from '../trips/trip';

/** Trips of one boat whose times overlap, because several phones were recording. */
export type Outing = [Trip, ...Trip[]];

export function hasDuration(trip: Trip): boolean {
  return trip.hasTimes !== false && trip.endedAt > trip.startedAt;
}

/** `trips` belong to one boat. A trip with no duration overlaps nothing. */
export function groupIntoOutings(trips: readonly Trip[]): Outing[] {
  const outings = trips.filter((trip) => !hasDuration(trip)).map((trip): Outing => [trip]);
  let outingEndedAt = -Infinity;
  for (const trip of sortBy(trips.filter(hasDuration), ['startedAt', 'id'])) {
    if (trip.startedAt < outingEndedAt) outings.at(-1)?.push(trip);
    else outings.push([trip]);
    outingEndedAt = Math.max(outingEndedAt, trip.endedAt);
  }
  return outings;
}
