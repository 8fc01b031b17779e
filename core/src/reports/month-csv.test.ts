import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { buildReport, createTrip, SAIL_BOAT } from '../../test/report-fixtures';
import { createMovingLeg } from '../../test/voyages';
import { formatMonthCsv } from './month-csv';

const LEGS = [createMovingLeg(120, 6)];
const MEMBERS_BY_BOAT_ID = { [SAIL_BOAT.id]: [{ userId: 'A', name: 'Ada' }] };
const DETAILS = {
  userId: 'A',
  startPlace: 'Paimpol',
  endPlace: 'Bréhat',
  notes: 'Dolphins',
  distanceNm: 12,
  avgSogKn: 6,
  maxSogKn: 7.5,
};

function exportRows(trips, units = 'nautical') {
  const csv = formatMonthCsv(buildReport(trips), units, MEMBERS_BY_BOAT_ID);
  return Papa.parse(csv, { header: true }).data;
}

test("a row has the trip's local times, places and figures", () => {
  expect(exportRows([createTrip('2026-10-03T09:00Z', LEGS, DETAILS)])).toEqual([
    {
      Departure: '2026-10-03 10:00',
      Arrival: '2026-10-03 12:00',
      'Time zone': 'Europe/London',
      Boat: 'Tern',
      Title: 'Paimpol to Bréhat',
      From: 'Paimpol',
      To: 'Bréhat',
      Hours: '2',
      'Distance (nm)': '12',
      'Engine hours': '0.5',
      'Engine hours estimated': 'Yes',
      'Whole trip hours': '2',
      'Whole trip distance (nm)': '12',
      'Average speed (kn)': '6',
      'Top speed (kn)': '7.5',
      Notes: 'Dolphins',
      Skipper: 'Ada',
    },
  ]);
});

test('metric units change the headers and the figures', () => {
  const rows = exportRows([createTrip('2026-10-03T09:00Z', LEGS, DETAILS)], 'metric');
  expect(rows).toMatchObject([{ 'Distance (km)': '22.22', 'Average speed (km/h)': '11.11' }]);
});

test("a trip over the month's end shows the month's part beside the whole", () => {
  const rows = exportRows([createTrip('2026-10-31T23:30Z', LEGS)]);
  expect(rows).toMatchObject([{ Hours: '0.5', 'Whole trip hours': '2' }]);
});

test('a trip without times has a date and a distance, but no time, hours or speed', () => {
  const [row] = exportRows([
    createTrip('2026-10-03T09:00Z', LEGS, { ...DETAILS, hasTimes: false }),
  ]);

  expect(row).toMatchObject({
    Departure: '2026-10-03',
    'Distance (nm)': '12',
    Hours: '',
    'Top speed (kn)': '',
  });
});
