import { compact, uniq } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import type { BoatType } from '../boats/boat';
import { getEngineTime } from '../reports/engine-time';
import type { Trip, TripDetails } from './trip';

/** The first title is kept, and any other heads its trip's notes. */
export function combineDetails(trips: readonly Trip[], boatType: BoatType): TripDetails {
  const title = trips.find((trip) => trip.title !== '')?.title ?? '';
  const paragraphs = trips.flatMap((trip) => [trip.title === title ? '' : trip.title, trip.notes]);
  const hasTypedEngineTime = trips.some((trip) => trip.engineMs !== null);
  return {
    title,
    notes: uniq(compact(paragraphs)).join('\n\n'),
    engineMs: hasTypedEngineTime
      ? sumBy(trips, (trip) => getEngineTime(trip, boatType).engineMs)
      : null,
  };
}

/** Divides `engineMs` between two trips by moving time. */
export function divideEngineTime(engineMs: number | null, first: Trip, second: Trip): [Trip, Trip] {
  if (engineMs === null)
    return [
      { ...first, engineMs },
      { ...second, engineMs },
    ];
  const movingMs = first.movingMs + second.movingMs;
  const secondMs = movingMs === 0 ? 0 : Math.round((engineMs * second.movingMs) / movingMs);
  return [
    { ...first, engineMs: engineMs - secondMs },
    { ...second, engineMs: secondMs },
  ];
}
