import type { UnitSystem } from '@boat-logging/core/accounts/user';
import type { BoatDetails } from '@boat-logging/core/boats/boat';
import { BOAT_TYPE_LABELS } from '@boat-logging/core/boats/boat-labels';
import { formatCount } from '@boat-logging/core/format/count';
import { formatDate, formatDuration, formatZonedTime } from '@boat-logging/core/format/time';
import { formatDistance, formatSpeed } from '@boat-logging/core/format/units';
import type { LogEntry, WeatherObservation } from '@boat-logging/core/log-entries/log-entry';
import { getLocalDate } from '@boat-logging/core/time/time-zone';
import type { Trip } from '@boat-logging/core/trips/trip';
import {
  formatTripTime,
  getTripEndpoints,
  getTripTitle,
} from '@boat-logging/core/trips/trip-labels';
import { summarizeWeather } from '@boat-logging/core/weather/weather-labels';
import { createHeading, type MailBlock } from '../../../mail/mail-blocks';
import { createDetails, createReadouts } from '../../../mail/table-blocks';
import { createTripChart } from './trip-chart';

export interface TripLog {
  trip: Trip;
  boat: Pick<BoatDetails, 'name' | 'type'>;
  /** In time order. */
  entries: LogEntry[];
}

export function getObservations(entries: LogEntry[]): WeatherObservation[] {
  return entries.map(({ content }) => content).filter((content) => content.kind === 'weather');
}

/** "14:05 BST", followed by its date unless that is `mailDate`. */
function formatEndpointTime(t: number, timeZone: string, mailDate: string): string {
  const time = formatZonedTime(t, timeZone);
  const date = getLocalDate(t, timeZone);
  return date === mailDate ? time : `${time}, ${formatDate(date)}`;
}

function formatNotes({ trip, entries }: TripLog): string {
  const timedNotes = entries.flatMap(({ t, content }) =>
    content.kind === 'note' ? `${formatTripTime(t, trip)} · ${content.text.trim()}` : [],
  );
  return [trip.notes.trim(), timedNotes.join('\n')].filter(Boolean).join('\n\n');
}

function createTripDetails(log: TripLog, units: UnitSystem, mailDate: string): MailBlock {
  const { trip, entries } = log;
  const { start, end } = getTripEndpoints(trip);
  const formatEndpoint = (t: number, place: string) =>
    `${formatEndpointTime(t, trip.timezone, mailDate)} · ${place}`;
  const photoCount = entries.filter(({ content }) => content.kind === 'photo').length;
  const details = [
    { label: 'Departed', value: formatEndpoint(trip.startedAt, start) },
    { label: 'Arrived', value: formatEndpoint(trip.endedAt, end) },
    { label: 'Weather', value: summarizeWeather(getObservations(entries), units).join('\n') },
    { label: 'Notes', value: formatNotes(log) },
    {
      label: 'Photos',
      value: photoCount > 0 ? `${formatCount(photoCount, 'photo')} in the app` : '',
    },
  ];
  return createDetails(details.filter(({ value }) => value !== ''));
}

export async function createTripSection(
  log: TripLog,
  units: UnitSystem,
  mailDate: string,
): Promise<MailBlock[]> {
  const { trip, boat } = log;
  return [
    createHeading(getTripTitle(trip), `${boat.name} · ${BOAT_TYPE_LABELS[boat.type]}`),
    await createTripChart(trip, units),
    createReadouts([
      [
        { label: 'Distance', ...formatDistance(trip.distanceNm, units) },
        { label: 'Duration', value: formatDuration(trip.endedAt - trip.startedAt) },
      ],
      [
        { label: 'Average speed', ...formatSpeed(trip.avgSogKn, units) },
        { label: 'Top speed', ...formatSpeed(trip.maxSogKn, units) },
      ],
    ]),
    createTripDetails(log, units, mailDate),
  ];
}
