import { expect, test } from 'vitest';
import { createGpx, createSegment, findTrips } from '../../test/gpx-files';
import {
  createNote,
  createObservation,
  createTripLog,
  WEATHER,
} from '../../test/ships-log-fixtures';
import {
  createMovingLeg,
  createSilentLeg,
  createStillLeg,
  getTimeAt,
  ORIGIN,
  RECEIVERS,
  simulateFixes,
} from '../../test/voyages';
import { getDistanceNm } from '../geo/coordinates';
import { MINUTE_MS } from '../time/durations';
import { buildLogRows } from './log-rows';

const LEGS = [createMovingLeg(90, 6)];
const NO_POSITION_ERROR = { deviationM: 0, correlationMs: 1 };

function getHourRow(legs, options) {
  return createTripLog(legs, options).rows.find(({ kind }) => kind === 'hour');
}

test('hours and notes lie in time order between the departure and the arrival', () => {
  const entries = [createNote(20, 'Reefed'), createNote(70, 'Dolphins')];
  const overrides = { startPlace: 'Cowes', endPlace: null };

  expect(createTripLog(LEGS, { entries, overrides }).rows).toMatchObject([
    { t: getTimeAt(0), remark: 'Departed Cowes' },
    { t: getTimeAt(20), remark: 'Reefed' },
    { t: getTimeAt(60), remark: '' },
    { t: getTimeAt(70), remark: 'Dolphins' },
    { t: getTimeAt(90), remark: 'Arrived' },
  ]);
});

test.each(RECEIVERS)(
  'an hour east at 6 kn is measured with speeds $speeds every $intervalMs ms',
  (receiver) => {
    const row = getHourRow(LEGS, { voyage: { ...receiver, error: NO_POSITION_ERROR } });

    expect(getDistanceNm(ORIGIN, row.position)).toBeCloseTo(6, 1);
    expect(row.distanceNm).toBeCloseTo(6, 1);
    expect(row.speedKn).toBeCloseTo(6, 1);
    expect(row.courseDeg).toBeCloseTo(90, 0);
  },
);

test("the arrival has the trip's distance", () => {
  const { trip, rows } = createTripLog(LEGS);

  expect(rows.at(-1).distanceNm).toBe(trip.distanceNm);
});

test("no row's speed exceeds the trip's maximum", () => {
  const { rows } = createTripLog(LEGS, { overrides: { maxSogKn: 5 } });

  expect(rows.map(({ speedKn }) => speedKn)).toEqual([5, 5, 5]);
});

test('a boat at rest has no course', () => {
  const row = getHourRow([createMovingLeg(30, 6), createStillLeg(50), createMovingLeg(10, 6)]);

  expect(row).toMatchObject({ courseDeg: null, speedKn: 0 });
});

test('an hour in a gap has no position, course, speed or distance', () => {
  const row = getHourRow([createMovingLeg(50, 6), createSilentLeg(20, 6), createMovingLeg(10, 6)]);

  expect(row).toMatchObject({ position: null, courseDeg: null, speedKn: null, distanceNm: null });
});

test.each([7, 10])(
  'an hour of a track with a point every %i min is estimated',
  async (intervalMinutes) => {
    const fixes = simulateFixes(LEGS, {
      intervalMs: intervalMinutes * MINUTE_MS,
      error: NO_POSITION_ERROR,
    });
    const [trip] = await findTrips(createGpx(createSegment(fixes)));

    const [, row] = buildLogRows({ trip, points: trip.points, entries: [] });

    expect(getDistanceNm(ORIGIN, row.position)).toBeCloseTo(6, 1);
    expect(row).toMatchObject({
      courseDeg: expect.closeTo(90, 0),
      speedKn: expect.closeTo(6, 1),
      distanceNm: expect.closeTo(6, 1),
      remark: 'Estimated between positions',
    });
  },
);

test('the speed just before a gap excludes the gap', () => {
  const row = getHourRow([
    createMovingLeg(60.25, 6),
    createSilentLeg(20, 2),
    createMovingLeg(10, 6),
  ]);

  expect(row.speedKn).toBeCloseTo(6, 0);
});

test('an hour has the nearest observation', () => {
  const entries = [createObservation(48), createObservation(65, { ...WEATHER, windKn: 20 })];

  expect(getHourRow(LEGS, { entries }).observation.weather.windKn).toBe(20);
});

test('an hour has no weather from half an hour earlier', () => {
  expect(getHourRow(LEGS, { entries: [createObservation(30)] }).observation).toBeNull();
});

test('a trip without times has only its ends, with no time or speed', () => {
  const { trip, rows } = createTripLog(LEGS, { overrides: { hasTimes: false } });

  expect(rows).toMatchObject([
    { kind: 'departure', t: null, speedKn: null, distanceNm: 0 },
    { kind: 'arrival', t: null, speedKn: null, distanceNm: trip.distanceNm },
  ]);
});
