import { html, type SafeHtml } from '@remix-run/html-template';
import { compact, groupBy, uniq } from 'es-toolkit/array';
import type { UnitSystem } from '../accounts/user';
import { formatCount } from '../format/count';
import { formatDate, formatDuration } from '../format/time';
import { formatDistance, formatSpeed, joinMeasurement } from '../format/units';
import { getLocalDate } from '../time/time-zone';
import type { Trip } from '../trips/trip';
import { getTripTitle } from '../trips/trip-labels';
import type { LogRow } from './log-rows';
import { LOG_STYLE } from './log-style';
import { renderLogTable } from './log-table';

export interface TripLog {
  trip: Trip;
  boatName: string;
  rows: LogRow[];
}

/** A self-contained page for any paper size: printing it needs no connection. */
export function renderShipsLog(title: string, tripLogs: TripLog[], units: UnitSystem): string {
  const boatNames = uniq(compact(tripLogs.map(({ boatName }) => boatName))).join(', ');
  const subtitle = compact([
    boatNames,
    tripLogs.length > 1 && formatCount(tripLogs.length, 'trip'),
  ]);
  return String(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>Ship's log: ${title}</title>
          ${LOG_STYLE}
        </head>
        <body>
          <header>
            <p class="overline">Ship's log</p>
            <h1>${title}</h1>
            <p>${subtitle.join(' · ')}</p>
          </header>
          ${tripLogs.map((tripLog) => renderTrip(tripLog, title, units))}
        </body>
      </html>`,
  );
}

function renderTrip(
  { trip, boatName, rows }: TripLog,
  pageTitle: string,
  units: UnitSystem,
): SafeHtml {
  const tripTitle = getTripTitle(trip);
  const timeZone = trip.timezone;
  const rowsByDate = groupBy(rows, ({ t }) => (t === null ? '' : getLocalDate(t, timeZone)));
  const [firstTable, ...laterTables] = Object.entries(rowsByDate).map(([date, dayRows]) =>
    renderLogTable({
      dateLabel: date === '' ? 'No times recorded' : formatDate(date),
      tripLabel: compact([boatName, tripTitle]).join(' · '),
      rows: dayRows,
      timeZone,
      units,
    }),
  );
  return html`<section>
    <div class="first-day">
      ${tripTitle === pageTitle ? null : html`<h2>${tripTitle}</h2>`}
      <dl>${renderFigures(trip, units)}</dl>
      ${firstTable}
    </div>
    ${laterTables} ${trip.notes === '' ? null : html`<p class="notes" dir="auto">${trip.notes}</p>`}
  </section>`;
}

function renderFigures(trip: Trip, units: UnitSystem): SafeHtml[] {
  const distance = renderFigure(
    'Distance',
    joinMeasurement(formatDistance(trip.distanceNm, units)),
  );
  if (trip.hasTimes === false) return [distance];
  return [
    distance,
    renderFigure('Duration', formatDuration(trip.endedAt - trip.startedAt)),
    renderFigure('Average speed', joinMeasurement(formatSpeed(trip.avgSogKn, units))),
    renderFigure('Top speed', joinMeasurement(formatSpeed(trip.maxSogKn, units))),
  ];
}

function renderFigure(label: string, value: string): SafeHtml {
  return html`<div>
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;
}
