import { deburr, escape } from 'es-toolkit/string';
import { SECOND_MS } from '../time/durations';
import { getLocalDate } from '../time/time-zone';
import { getTravelDistanceM } from '../track/kinematics';
import type { TrackPoint } from '../track/types';
import { containsTime } from '../trips/ranges';
import type { Trip } from '../trips/trip';
import { getTripTitle } from '../trips/trip-labels';

export const GPX_MIME_TYPE = 'application/gpx+xml';
export const GPX_CREATOR = 'Boat Logging';

const ROOT_ATTRIBUTES = [
  'version="1.1"',
  `creator="${GPX_CREATOR}"`,
  'xmlns="http://www.topografix.com/GPX/1/1"',
  'xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v2"',
  'xmlns:boat="urn:boat-logging:gpx:1"',
  'xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"',
  'xsi:schemaLocation="http://www.topografix.com/GPX/1/1 http://www.topografix.com/GPX/1/1/gpx.xsd"',
];

/** XML 1.0 forbids these, even as character references. */
const NON_XML_CHARACTERS = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

/** A GPX 1.1 document with one track, which has a segment for each of the trip's ranges. */
export function formatGpx(trip: Trip, points: readonly TrackPoint[]): string {
  const segments = trip.ranges.flatMap((range) => [
    '    <trkseg>',
    ...points
      .filter(({ t }) => containsTime(range, t))
      .map((point) => `      ${formatPoint(point, trip.hasTimes !== false)}`),
    '    </trkseg>',
  ]);
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    `<gpx ${ROOT_ATTRIBUTES.join(' ')}>`,
    '  <trk>',
    `    <name>${escapeText(getTripTitle(trip))}</name>`,
    ...(trip.notes ? [`    <desc>${escapeText(trip.notes)}</desc>`] : []),
    ...segments,
    '  </trk>',
    '</gpx>\n',
  ].join('\n');
}

/** Such as "2026-06-01-cowes-to-lymington.gpx". ASCII only, which any file system accepts. */
export function getGpxFileName(trip: Trip): string {
  const words =
    deburr(getTripTitle(trip))
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? [];
  return `${[getLocalDate(trip.startedAt, trip.timezone), ...words].join('-')}.gpx`;
}

function formatPoint(point: TrackPoint, hasTimes: boolean): string {
  // The schema's longitude range excludes 180.
  const lon = point.lon === 180 ? -180 : point.lon;
  const attributes = `lat="${point.lat.toFixed(6)}" lon="${lon.toFixed(6)}"`;
  if (!hasTimes) return `<trkpt ${attributes}/>`;

  const time = formatElement('time', new Date(point.t).toISOString());
  return `<trkpt ${attributes}>${time}${formatExtensions(point)}</trkpt>`;
}

/** The figures depend on speed and accuracy, so an import needs them to get the same distance. */
function formatExtensions({ sogKn, cogDeg, accuracyM }: TrackPoint): string {
  const metresPerSecond = sogKn === null ? null : getTravelDistanceM(sogKn, SECOND_MS).toFixed(3);
  const velocity =
    formatElement('gpxtpx:speed', metresPerSecond) + formatElement('gpxtpx:course', cogDeg);
  return formatElement(
    'extensions',
    formatElement('gpxtpx:TrackPointExtension', velocity) +
      formatElement('boat:accuracyM', accuracyM),
  );
}

/** Omits an element that has no content. */
function formatElement(name: string, content: string | number | null): string {
  return content === null || content === '' ? '' : `<${name}>${content}</${name}>`;
}

function escapeText(text: string): string {
  return escape(text.replace(NON_XML_CHARACTERS, ''));
}
