import { describe, expect, test } from 'vitest';
import { buildReport, createTrip, POWER_BOAT, SAIL_BOAT } from '../../test/report-fixtures';
import { createMovingLeg, createStillLeg } from '../../test/voyages';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { getMonthRange } from './month-report';

function createSixKnotTrip(departure, hours, overrides = {}) {
  return createTrip(departure, [createMovingLeg(hours * 60, 6)], overrides);
}

function getActiveDays(report) {
  return report.days.filter((day) => day.durationMs > 0);
}

test("a month's range runs between local midnights", () => {
  expect(getMonthRange('2026-10', 'Europe/London')).toEqual({
    from: Date.parse('2026-09-30T23:00Z'),
    to: Date.parse('2026-11-01T00:00Z'),
  });
});

test('trips that only touch the ends of the month are not in it', () => {
  const trips = [
    createSixKnotTrip('2026-09-30T23:00Z', 1),
    createSixKnotTrip('2026-11-01T00:00Z', 1),
  ];
  expect(buildReport(trips)).toMatchObject({
    totals: { tripCount: 0, durationMs: 0 },
    boats: [],
    trips: [],
  });
});

test('boats that are out at the same time each count in full, most hours first', () => {
  const report = buildReport([
    createSixKnotTrip('2026-10-03T10:00Z', 2),
    createSixKnotTrip('2026-10-03T10:00Z', 3, { boatId: POWER_BOAT.id }),
  ]);
  expect(report.boats).toMatchObject([
    { boat: POWER_BOAT, tripCount: 1, durationMs: 3 * HOUR_MS, engineMs: 3 * HOUR_MS },
    { boat: SAIL_BOAT, tripCount: 1, durationMs: 2 * HOUR_MS, engineMs: 30 * MINUTE_MS },
  ]);
  expect(report.totals).toMatchObject({
    tripCount: 2,
    durationMs: 5 * HOUR_MS,
    distanceNm: expect.closeTo(30, 1),
  });
});

test('a trip with no duration keeps its distance', () => {
  const trip = createSixKnotTrip('2026-10-01T00:00Z', 1);
  const report = buildReport([{ ...trip, endedAt: trip.startedAt, movingMs: 0, activity: '' }]);
  expect(report.totals).toMatchObject({ tripCount: 1, durationMs: 0, distanceNm: trip.distanceNm });
});

test('typed engine time counts on a trip that never moved', () => {
  const trip = createTrip('2026-10-03T10:00Z', [createStillLeg(120)], { engineMs: HOUR_MS });
  expect(buildReport([trip]).totals).toMatchObject({ engineMs: HOUR_MS, isEngineEstimate: false });
});

describe('a trip over midnight', () => {
  test('gives each local day the distance that was sailed in it', () => {
    const trip = createTrip('2026-10-03T23:00+05:45', [
      createMovingLeg(60, 8),
      createMovingLeg(120, 3),
    ]);
    expect(getActiveDays(buildReport([trip], { timeZone: 'Asia/Kathmandu' }))).toMatchObject([
      { date: '2026-10-03', durationMs: HOUR_MS, distanceNm: expect.closeTo(8, 1) },
      { date: '2026-10-04', durationMs: 2 * HOUR_MS, distanceNm: expect.closeTo(6, 1) },
    ]);
  });

  test("gives each month its part at a month's end", () => {
    const trips = [createSixKnotTrip('2026-10-31T23:00Z', 3)];
    const totals = ['2026-10', '2026-11'].map((month) => buildReport(trips, { month }).totals);
    expect(totals).toMatchObject([
      { durationMs: HOUR_MS, distanceNm: expect.closeTo(6, 1), engineMs: 15 * MINUTE_MS },
      { durationMs: 2 * HOUR_MS, distanceNm: expect.closeTo(12, 1), engineMs: 15 * MINUTE_MS },
    ]);
  });

  test('divides typed engine time by moving time', () => {
    const trip = createSixKnotTrip('2026-10-03T23:00Z', 3, { engineMs: 90 * MINUTE_MS });
    expect(getActiveDays(buildReport([trip]))).toMatchObject([
      { engineMs: 30 * MINUTE_MS },
      { engineMs: HOUR_MS },
    ]);
  });

  test('is spread evenly if its activity is malformed', () => {
    const trip = createTrip('2026-10-03T23:00Z', [createMovingLeg(60, 8), createStillLeg(60)], {
      activity: '?',
    });
    const half = { distanceNm: trip.distanceNm / 2 };
    expect(getActiveDays(buildReport([trip]))).toMatchObject([half, half]);
  });
});

describe('two phones on one boat', () => {
  const firstTrip = createSixKnotTrip('2026-10-03T10:00Z', 3);
  const overlappingTrip = createSixKnotTrip('2026-10-03T12:00Z', 2);

  test('count the same outing once', () => {
    const report = buildReport([firstTrip, createSixKnotTrip('2026-10-03T10:00Z', 3)]);
    expect(report.totals).toEqual(buildReport([firstTrip]).totals);
  });

  test('count a partial overlap once, with one departure and one arrival under engine', () => {
    expect(buildReport([overlappingTrip, firstTrip]).totals).toMatchObject({
      tripCount: 1,
      durationMs: 4 * HOUR_MS,
      distanceNm: expect.closeTo(24, 1),
      engineMs: 30 * MINUTE_MS,
    });
  });

  test('each get half of the time that both recorded', () => {
    const { trips } = buildReport([firstTrip, overlappingTrip]);
    expect(trips.map((row) => row.durationMs / HOUR_MS)).toEqual([2.5, 1.5]);
  });

  test('count one outing when one phone recorded it in two parts', () => {
    const parts = [
      createSixKnotTrip('2026-10-03T10:07Z', 1),
      createSixKnotTrip('2026-10-03T11:41Z', 1),
    ];
    expect(buildReport([firstTrip, ...parts]).totals).toMatchObject({
      tripCount: 1,
      durationMs: 3 * HOUR_MS,
      distanceNm: expect.closeTo(18, 1),
    });
  });

  test('lose no distance when one was left ashore', () => {
    const stillTrip = createTrip('2026-10-03T10:00Z', [createStillLeg(180)]);
    expect(buildReport([stillTrip, firstTrip]).totals.distanceNm).toBe(firstTrip.distanceNm);
  });

  test('use the engine time that either skipper typed', () => {
    const typedTrip = createSixKnotTrip('2026-10-03T10:00Z', 3, { engineMs: 2 * HOUR_MS });
    expect(buildReport([firstTrip, typedTrip]).totals).toMatchObject({
      engineMs: 2 * HOUR_MS,
      isEngineEstimate: false,
    });
  });

  test('count two trips when one starts as the other ends', () => {
    const report = buildReport([firstTrip, createSixKnotTrip('2026-10-03T13:00Z', 1)]);
    expect(report.totals.tripCount).toBe(2);
  });
});

test('a trip without times adds its distance but no hours', () => {
  const trip = createSixKnotTrip('2026-10-03T09:00Z', 1, { hasTimes: false });

  expect(buildReport([trip]).totals).toMatchObject({ durationMs: 0, distanceNm: trip.distanceNm });
});
