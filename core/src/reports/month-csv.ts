import { round } from 'es-toolkit/math';
import type { UnitSystem } from '../accounts/user';
import { formatCsv, type CsvColumn } from '../csv/csv';
import { convertFromNautical, UNIT_DEFINITIONS } from '../format/units';
import { HOUR_MS } from '../time/durations';
import { getZonedDateTime } from '../time/time-zone';
import { getTripEndpoints, getTripTitle } from '../trips/trip-labels';
import type { MonthReport } from './month-report';

/** One row for each trip. The columns Hours, Distance and Engine hours sum to the report's totals. */
export function formatMonthCsv(report: MonthReport, units: UnitSystem): string {
  const { distanceUnit, speedUnit } = UNIT_DEFINITIONS[units];
  const convertUnits = (value: number) => round(convertFromNautical(value, units), 2);
  const columns: CsvColumn<MonthReport['trips'][number]>[] = [
    { header: 'Departure', getValue: ({ trip }) => formatDateTime(trip.startedAt, trip.timezone) },
    { header: 'Arrival', getValue: ({ trip }) => formatDateTime(trip.endedAt, trip.timezone) },
    { header: 'Time zone', getValue: ({ trip }) => trip.timezone },
    { header: 'Boat', getValue: ({ boat }) => boat.name },
    { header: 'Title', getValue: ({ trip }) => getTripTitle(trip) },
    { header: 'From', getValue: ({ trip }) => getTripEndpoints(trip).start },
    { header: 'To', getValue: ({ trip }) => getTripEndpoints(trip).end },
    { header: 'Hours', getValue: (row) => convertToHours(row.durationMs) },
    { header: `Distance (${distanceUnit})`, getValue: (row) => convertUnits(row.distanceNm) },
    { header: 'Engine hours', getValue: (row) => convertToHours(row.engineMs) },
    { header: 'Engine hours estimated', getValue: (row) => (row.isEngineEstimate ? 'Yes' : 'No') },
    {
      header: 'Whole trip hours',
      getValue: ({ trip }) => convertToHours(trip.endedAt - trip.startedAt),
    },
    {
      header: `Whole trip distance (${distanceUnit})`,
      getValue: ({ trip }) => convertUnits(trip.distanceNm),
    },
    { header: `Average speed (${speedUnit})`, getValue: ({ trip }) => convertUnits(trip.avgSogKn) },
    { header: `Top speed (${speedUnit})`, getValue: ({ trip }) => convertUnits(trip.maxSogKn) },
    { header: 'Notes', getValue: ({ trip }) => trip.notes },
  ];
  return formatCsv(columns, report.trips);
}

/** Spreadsheets parse this form as a date in every locale. */
function formatDateTime(t: number, timeZone: string): string {
  return getZonedDateTime(t, timeZone).toFormat('yyyy-MM-dd HH:mm');
}

function convertToHours(durationMs: number): number {
  return round(durationMs / HOUR_MS, 2);
}
