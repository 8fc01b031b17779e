import { formatCoordinates } from '../format/coordinates';
import { formatDate, formatDayAndTime, formatTime, formatTimeRange } from '../format/time';
import { getLocalDate, getTimeZoneLabel, getZonedDateTime } from '../time/time-zone';
import { decodeOutline } from '../track/outline';
import type { Trip } from './trip';

type TripRoute = Pick<Trip, 'startPlace' | 'endPlace' | 'outline'>;
export type TripTimes = Pick<Trip, 'startedAt' | 'endedAt' | 'timezone'>;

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

function isSingleDay({ startedAt, endedAt, timezone }: TripTimes): boolean {
  return getLocalDate(startedAt, timezone) === getLocalDate(endedAt, timezone);
}

/** "Fri 8 Jan 2027", or "Fri 8 Jan to Mon 11 Jan 2027". */
export function formatTripDates(trip: TripTimes & Pick<Trip, 'hasTimes'>): string {
  if (trip.hasTimes === false || isSingleDay(trip)) return formatTripDate(trip);
  const firstDay = getZonedDateTime(trip.startedAt, trip.timezone).toFormat('ccc d LLL');
  return `${firstDay} to ${formatDate(getLocalDate(trip.endedAt, trip.timezone))}`;
}

/** "14:05", with its day if the trip has more than one. */
export function formatTripTime(t: number, trip: TripTimes): string {
  return isSingleDay(trip) ? formatTime(t, trip.timezone) : formatDayAndTime(t, trip.timezone);
}

/** The times of departure and arrival, with their days if those differ. */
export function formatTripTimeRange(trip: TripTimes): { from: string; to: string } {
  const { startedAt, endedAt, timezone } = trip;
  if (isSingleDay(trip)) return formatTimeRange(startedAt, endedAt, timezone);
  return { from: formatDayAndTime(startedAt, timezone), to: formatDayAndTime(endedAt, timezone) };
}

/** The label of the trip's zone, or null if clocks in `readerTimeZone` showed the same time. */
export function getForeignZoneLabel(trip: TripTimes, readerTimeZone: string): string | null {
  const departure = getZonedDateTime(trip.startedAt, trip.timezone);
  const readerOffset = getZonedDateTime(trip.startedAt, readerTimeZone).offset;
  return departure.offset === readerOffset ? null : getTimeZoneLabel(departure);
}
