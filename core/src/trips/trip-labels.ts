import { formatCoordinates } from '../format/coordinates';
import { formatDate } from '../format/time';
import { getLocalDate } from '../time/time-zone';
import { decodeOutline } from '../track/outline';
import type { Trip } from './trip';

type TripRoute = Pick<Trip, 'startPlace' | 'endPlace' | 'outline'>;

/** The place name at each end of the trip, or its coordinates where no place was in range. */
export function getTripEndpoints(trip: TripRoute): { start: string; end: string } {
  const formatOutlinePosition = (index: 0 | -1) => {
    const position = decodeOutline(trip.outline).at(index)?.coordinates.at(index);
    return position ? formatCoordinates(position) : 'Unknown position';
  };
  return {
    start: trip.startPlace ?? formatOutlinePosition(0),
    end: trip.endPlace ?? formatOutlinePosition(-1),
  };
}

/** The user's title, or one derived from the places. Coordinates are too long for a title. */
export function getTripTitle(trip: Pick<Trip, 'title' | 'startPlace' | 'endPlace'>): string {
  const { startPlace, endPlace } = trip;
  const title = trip.title.trim();
  if (title) return title;
  if (startPlace && endPlace && startPlace !== endPlace) return `${startPlace} to ${endPlace}`;
  if (startPlace) return `Trip from ${startPlace}`;
  return endPlace ? `Trip to ${endPlace}` : 'Trip on open water';
}

/** The date of departure, where the trip was made. */
export function formatTripDate({
  startedAt,
  timezone,
}: Pick<Trip, 'startedAt' | 'timezone'>): string {
  return formatDate(getLocalDate(startedAt, timezone));
}
