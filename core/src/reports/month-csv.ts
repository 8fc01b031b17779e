import { round } from 'es-toolkit/math';
import type { UnitSystem } from '../accounts/user';
import { formatCsv, type CsvColumn } from '../csv/csv';
import { convertFromNautical, UNIT_DEFINITIONS } from '../format/units';
import { getMemberName, type NamedMember } from '../members/member-names';
import { HOUR_MS } from '../time/durations';
import { getZonedDateTime } from '../time/time-zone';
import type { Trip } from '../trips/trip';
import { getTripEndpoints, getTripTitle } from '../trips/trip-labels';
import type { MonthReport } from './month-report';

type TripRow = MonthReport['trips'][number];

/** One row for each trip. The columns Hours, Distance and Engine hours sum to the report's totals. */
export function formatMonthCsv(
  report: MonthReport,
  units: UnitSystem,
  membersByBoatId: Record<string, readonly NamedMember[]>,
): string {
  const { distanceUnit, speedUnit } = UNIT_DEFINITIONS[units];
  const convertUnits = (value: number) => round(convertFromNautical(value, units), 2);
  const columns: CsvColumn<TripRow>[] = [
    { header: 'Departure', getValue: ({ trip }) => formatDateTime(trip, trip.startedAt) },
    { header: 'Arrival', getValue: ({ trip }) => formatDateTime(trip, trip.endedAt) },
    { header: 'Time zone', getValue: ({ trip }) => trip.timezone },
    { header: 'Boat', getValue: ({ boat }) => boat.name },
    { header: 'Title', getValue: ({ trip }) => getTripTitle(trip) },
    { header: 'From', getValue: ({ trip }) => getTripEndpoints(trip).start },
    { header: 'To', getValue: ({ trip }) => getTripEndpoints(trip).end },
    { header: 'Hours', getValue: requireTimes((row) => convertToHours(row.durationMs)) },
    { header: `Distance (${distanceUnit})`, getValue: (row) => convertUnits(row.distanceNm) },
    { header: 'Engine hours', getValue: (row) => convertToHours(row.engineMs) },
    { header: 'Engine hours estimated', getValue: (row) => (row.isEngineEstimate ? 'Yes' : 'No') },
    {
      header: 'Whole trip hours',
      getValue: requireTimes(({ trip }) => convertToHours(trip.endedAt - trip.startedAt)),
    },
    {
      header: `Whole trip distance (${distanceUnit})`,
      getValue: ({ trip }) => convertUnits(trip.distanceNm),
    },
    {
      header: `Average speed (${speedUnit})`,
      getValue: requireTimes(({ trip }) => convertUnits(trip.avgSogKn)),
    },
    {
      header: `Top speed (${speedUnit})`,
      getValue: requireTimes(({ trip }) => convertUnits(trip.maxSogKn)),
    },
    { header: 'Notes', getValue: ({ trip }) => trip.notes },
    {
      header: 'Skipper',
      getValue: ({ trip }) => getMemberName(membersByBoatId[trip.boatId] ?? [], trip.userId),
    },
  ];
  return formatCsv(columns, report.trips);
}

/** Leaves the cell empty for a trip that was imported without times. */
function requireTimes(getValue: (row: TripRow) => number) {
  return (row: TripRow) => (row.trip.hasTimes === false ? null : getValue(row));
}

/** Spreadsheets parse this form as a date in every locale. */
function formatDateTime({ timezone, hasTimes }: Trip, t: number): string {
  return getZonedDateTime(t, timezone).toFormat(
    hasTimes === false ? 'yyyy-MM-dd' : 'yyyy-MM-dd HH:mm',
  );
}

function convertToHours(durationMs: number): number {
  return round(durationMs / HOUR_MS, 2);
}
