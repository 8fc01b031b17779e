import { html, type SafeHtml } from '@remix-run/html-template';
import { compact, uniq, uniqBy } from 'es-toolkit/array';
import type { UnitSystem } from '../accounts/user';
import { formatBearing, formatLatitude, formatLongitude } from '../format/coordinates';
import { formatTime, formatZonedTime } from '../format/time';
import { convertFromNautical, UNIT_DEFINITIONS } from '../format/units';
import type { WeatherObservation } from '../log-entries/log-entry';
import { getTimeZoneLabel, getZonedDateTime } from '../time/time-zone';
import { describeWeather, describeWeatherSource, formatWind } from '../weather/weather-labels';
import type { LogRow } from './log-rows';

const MISSING_VALUE = '–';

interface LogTable {
  dateLabel: string;
  tripLabel: string;
  rows: LogRow[];
  timeZone: string;
  units: UnitSystem;
}

/** Browsers repeat `thead` and `tfoot` on each page, so these hold the labels and the credit. */
export function renderLogTable({
  dateLabel,
  tripLabel,
  rows,
  timeZone,
  units,
}: LogTable): SafeHtml {
  const { distanceUnit, speedUnit } = UNIT_DEFINITIONS[units];
  const zoneLabels = getZoneLabels(rows, timeZone);
  const formatRowTime = zoneLabels.length > 1 ? formatZonedTime : formatTime;
  const getTimeLabel = ({ t }: LogRow) => (t === null ? MISSING_VALUE : formatRowTime(t, timeZone));
  return html`<table>
    <colgroup>
      <col class="time" />
      <col class="position" />
      <col class="figure" span="3" />
      <col class="weather" />
      <col />
    </colgroup>
    <thead>
      <tr class="labels">
        <td colspan="3"><b>${dateLabel}</b></td>
        <td colspan="4">${tripLabel}</td>
      </tr>
      <tr>
        <th>Time <small>${zoneLabels.length === 1 ? zoneLabels : null}</small></th>
        <th class="number">Position <small>WGS 84</small></th>
        <th class="number">Course <small>true</small></th>
        <th class="number">Speed <small>${speedUnit}</small></th>
        <th class="number">Run <small>${distanceUnit}</small></th>
        <th>Weather</th>
        <th>Remarks</th>
      </tr>
    </thead>
    <tbody>
      ${rows.map((row) => renderRow(row, getTimeLabel(row), units))}
    </tbody>
    <tfoot>
      <tr>
        <td colspan="7">${formatWeatherCredits(rows)}</td>
      </tr>
    </tfoot>
  </table>`;
}

/** One label for each UTC offset among `rows`. */
function getZoneLabels(rows: LogRow[], timeZone: string): string[] {
  const dateTimes = rows.flatMap(({ t }) => (t === null ? [] : getZonedDateTime(t, timeZone)));
  return uniqBy(dateTimes, ({ offset }) => offset).map(getTimeZoneLabel);
}

function renderRow(row: LogRow, timeLabel: string, units: UnitSystem): SafeHtml {
  return html`<tr class="${row.kind}">
    <td><b>${timeLabel}</b></td>
    <td class="number">${renderPosition(row)}</td>
    ${row.kind === 'note' ? renderNoteCell(row) : renderReadingCells(row, units)}
  </tr>`;
}

function renderPosition({ position }: LogRow): SafeHtml | string {
  if (!position) return MISSING_VALUE;
  return html`${formatLatitude(position.lat, 2)}<br />${formatLongitude(position.lon, 2)}`;
}

function renderNoteCell({ remark }: LogRow): SafeHtml {
  return html`<td class="remark" colspan="5" dir="auto">${remark}</td>`;
}

function renderReadingCells(row: LogRow, units: UnitSystem): SafeHtml {
  // Always one decimal, so that a column's decimal points align.
  const formatFigure = (value: number | null) =>
    value === null ? MISSING_VALUE : convertFromNautical(value, units).toFixed(1);
  const course = row.courseDeg === null ? MISSING_VALUE : formatBearing(row.courseDeg);
  return html`<td class="number">${course}</td>
    <td class="number">${formatFigure(row.speedKn)}</td>
    <td class="number">${formatFigure(row.distanceNm)}</td>
    <td class="conditions">${renderObservation(row.observation, units)}</td>
    <td class="remark">${row.remark}</td>`;
}

function renderObservation(
  observation: WeatherObservation | null,
  units: UnitSystem,
): SafeHtml[] | string {
  const weather = observation?.weather;
  const barometerHpa = observation?.barometerHpa;
  const parts = compact([
    ...(weather ? [formatWind(weather, units), ...describeWeather(weather)] : []),
    weather?.source === 'estimate' && 'Estimated',
    !weather?.pressureHpa && barometerHpa && `Barometer ${barometerHpa.toFixed(1)} hPa`,
  ]);
  return parts.length === 0 ? MISSING_VALUE : parts.map((part) => html`<span>${part}</span> `);
}

function formatWeatherCredits(rows: LogRow[]): string {
  const sources = uniq(compact(rows.map(({ observation }) => observation?.weather?.source)));
  return sources
    .map(describeWeatherSource)
    .map(({ label, url }) => (url === null ? label : `${label} (${url})`))
    .join(' · ');
}
